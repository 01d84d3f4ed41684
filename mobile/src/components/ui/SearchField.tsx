import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';
import { COLORS, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { BaseInput } from './BaseInput';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends Pick<TextInputProps, 'inputMode' | 'autoFocus'> {
  placeholder: string;
  query: string;
  onChange: (query: string) => void;
  /** Receives the text on Enter, and returns true to clear it. The field keeps the focus, as a scanner needs. */
  onSubmit?: (query: string) => boolean;
  ref?: Ref<TextInput>;
}

/** The white search field of a header. It fills the row that holds it. */
export function SearchField({
  placeholder,
  query,
  onChange,
  onSubmit,
  ...inputProps
}: SearchFieldProps): ReactNode {
  const { t } = useLocale();
  // In an overlay, `query` comes back one commit late, which would move the caret. The field echoes its text itself.
  const [typed, setTyped] = useState({ text: query, query });
  if (typed.query !== query) setTyped({ text: query, query });

  function changeText(text: string): void {
    setTyped({ text, query });
    onChange(text);
  }

  return (
    <Row isFlexible style={styles.frame}>
      <Icon name="search-outline" />
      <BaseInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={typed.text}
        onChangeText={changeText}
        onSubmitEditing={({ nativeEvent }) => {
          if (onSubmit?.(nativeEvent.text)) changeText('');
        }}
        blurOnSubmit={onSubmit === undefined}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
        {...inputProps}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          tone="neutral"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: SPACING.md, borderRadius: RADIUS.md, backgroundColor: COLORS.card },
  input: { minHeight: MIN_TOUCH_SIZE, marginRight: SPACING.xs },
});
