// A row of options of which exactly one is on.
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { palette, radius, space, TOUCH_SIZE, type IconName } from '../../theme';
import { Glyph } from './Glyph';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface ChoiceProps<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange(value: Value): unknown;
  style?: StyleProp<ViewStyle>;
}

export function Choice<Value>({ label, options, value, onChange, style }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const on = option.value === value;
        return (
          <Tap
            key={option.label}
            role="radio"
            aria-checked={on}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.face, on && styles.on]}>
              {option.icon && <Glyph name={option.icon} size={20} color={on ? palette.onFill : palette.accent} />}
              <Txt variant="detail" centred tone={on ? 'onFill' : 'text'} style={styles.label}>
                {option.label}
              </Txt>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: palette.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  target: { flexGrow: 1, minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, maxWidth: '100%', padding: 3 },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: space.tight,
    borderRadius: radius.button,
  },
  on: { backgroundColor: palette.primary },
  label: { fontWeight: '600' },
});
