// A rounded search field with a button that clears it.
import type { Ref } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { useIsCramped } from '../../hooks/useTextRoom';
import { useWords } from '../../hooks/useWords';
import { palette, radius, space, TEXT_STYLES, TOUCH_SIZE } from '../../theme';
import { Glyph } from './Glyph';
import { GlyphButton } from './GlyphButton';

interface QueryBoxProps extends Omit<TextInputProps, 'style'> {
  value: string;
  onChangeText(text: string): void;
  placeholder: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function QueryBox({ style, ...input }: QueryBoxProps) {
  const { t } = useWords();
  const cramped = useIsCramped();
  return (
    <View style={[styles.box, style]}>
      <Glyph name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={input.placeholder}
        placeholderTextColor={palette.secondary}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        maxLength={200}
        style={styles.input}
        {...input}
        placeholder={cramped ? t('common.tabs.search') : input.placeholder}
      />
      {input.value !== '' && (
        <GlyphButton icon="close" label={t('common.clear')} onPress={() => input.onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: space.card,
    backgroundColor: palette.card,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingRight: space.gap,
    color: palette.text,
    fontSize: TEXT_STYLES.strong.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
