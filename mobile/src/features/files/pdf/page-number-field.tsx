import Hash from 'lucide-react-native/icons/hash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Column, Row } from '@/components/layout';
import { FieldError } from '@/components/live-text';
import { Input } from '@/components/text-field';

const styles = StyleSheet.create({ button: { minWidth: 76 } });

export function PageNumberField({
  pageCount,
  onSelectPage,
}: {
  pageCount: number;
  onSelectPage(pageIndex: number): void;
}): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const label = t('files.pageRange', { pageCount });

  function submitPageNumber(): void {
    // NFKC converts the full-width digits of Japanese and Chinese keyboards.
    const pageNumber = Number(text.normalize('NFKC'));
    if (Number.isInteger(pageNumber) && pageNumber >= 1 && pageNumber <= pageCount)
      onSelectPage(pageNumber - 1);
    else setIsInvalid(true);
  }

  function changeText(newText: string): void {
    setText(newText);
    setIsInvalid(false);
  }

  return (
    <Column gap="xs">
      <Row>
        <Column isFlexible>
          <Input
            icon={Hash}
            aria-label={label}
            placeholder={label}
            value={text}
            onChangeText={changeText}
            onSubmitEditing={submitPageNumber}
            inputMode="numeric"
            enterKeyHint="go"
            isInvalid={isInvalid}
          />
        </Column>
        <View style={styles.button}>
          <Button variant="secondary" label={t('files.goToPage')} onPress={submitPageNumber} />
        </View>
      </Row>
      {isInvalid && <FieldError message={t('files.invalidPage', { pageCount })} />}
    </Column>
  );
}
