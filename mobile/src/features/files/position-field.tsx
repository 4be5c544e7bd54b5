import Hash from 'lucide-react-native/icons/hash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Column, Row } from '@/components/layout';
import { FieldError } from '@/components/live-text';
import { Input } from '@/components/text-field';

const styles = StyleSheet.create({ button: { minWidth: 76 } });

interface PositionFieldProps {
  label: string;
  errorMessage: string;
  /** The number of pages or cards. */
  count: number;
  /** Receives the zero-based position of the entered number. */
  onSelect(position: number): void;
}

export function PositionField({ label, errorMessage, count, onSelect }: PositionFieldProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function submitNumber(): void {
    // NFKC converts the full-width digits of Japanese and Chinese keyboards.
    const enteredNumber = Number(text.normalize('NFKC'));
    if (Number.isInteger(enteredNumber) && enteredNumber >= 1 && enteredNumber <= count)
      onSelect(enteredNumber - 1);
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
            onSubmitEditing={submitNumber}
            inputMode="numeric"
            enterKeyHint="go"
            isInvalid={isInvalid}
          />
        </Column>
        <View style={styles.button}>
          <Button variant="secondary" label={t('files.goToPage')} onPress={submitNumber} />
        </View>
      </Row>
      {isInvalid && <FieldError message={errorMessage} />}
    </Column>
  );
}
