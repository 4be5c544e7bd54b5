-- The stored text is in NFKC, where these are the only characters that JavaScript's \s matches.
UPDATE "materials" SET "search_text" = translate("search_text", U&'\0009\000A\000B\000C\000D\0020\1680\2028\2029\FEFF', '');--> statement-breakpoint
UPDATE "courses" SET "search_text" = translate("search_text", U&'\0009\000A\000B\000C\000D\0020\1680\2028\2029\FEFF', '');--> statement-breakpoint
UPDATE "notes" SET "search_text" = translate("search_text", U&'\0009\000A\000B\000C\000D\0020\1680\2028\2029\FEFF', '');
