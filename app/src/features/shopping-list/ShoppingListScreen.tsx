import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { showFailure } from '../../data/toast';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/form/Field';
import { Input } from '../../ui/Input';
import { Screen } from '../../ui/Screen';
import { useSavedListText } from './queries';

const EXAMPLE_LIST = '2 milk\nbananas 1kg\neggs\nchopped tomatoes x3';

export function ShoppingListScreen(): ReactElement {
  const go = useGo();
  const [savedText = '', saveText] = useSavedListText();
  // Saving is asynchronous, and a controlled input needs its value at once.
  const [typedText, setTypedText] = useState<string>();
  const text = typedText ?? savedText;

  function updateText(nextText: string): void {
    setTypedText(nextText);
    saveText(() => nextText).catch(showFailure);
  }

  return (
    <Screen
      title="Shop from a list"
      footer={
        <Button
          label="Find my items"
          writes
          disabled={text.trim() === ''}
          onPress={() => go.to('ListReview')}
        />
      }
    >
      <Field
        label="Paste or type your list"
        hint="Separate items with new lines or commas. You check everything before it goes in your cart."
      >
        <Input
          aria-label="Paste or type your list"
          multiline
          autoFocus
          autoCapitalize="none"
          placeholder={EXAMPLE_LIST}
          value={text}
          onChangeText={updateText}
          style={styles.input}
        />
      </Field>
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { height: 260 },
});
