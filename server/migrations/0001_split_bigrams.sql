-- Returns every pair of adjacent characters. The search indexes store its results, so it must never change.
-- The high cost keeps the planner from calling it for each row of a table scan.
CREATE FUNCTION split_bigrams(input text) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 1000
RETURN ARRAY(SELECT substr(input, generate_series(1, char_length(input) - 1), 2));
