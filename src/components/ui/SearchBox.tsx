import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../theme';
import { IconButton } from './IconButton';
import { boxLayout, InputBox, type InputBoxProps } from './InputBox';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props extends InputBoxProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox(props: Props): ReactNode {
  return (
    <InputBox
      aria-label={props.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Search size={18} color={colors.meta} />}
      trailing={
        props.value !== '' && (
          <View style={styles.clear}>
            <IconButton
              icon={X}
              label="Clear search"
              onPress={() => props.onChangeText('')}
            />
          </View>
        )
      }
      {...props}
    />
  );
}

interface LinkProps {
  placeholder: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Looks like a search box, and opens the Search screen. */
export function SearchLink({
  placeholder,
  onPress,
  style,
}: LinkProps): ReactNode {
  return (
    <Tappable
      aria-label="Search"
      onPress={onPress}
      style={[boxLayout, styles.link, style]}
    >
      <Search size={18} color={colors.meta} />
      <Text color="meta" numberOfLines={1} style={styles.link}>
        {placeholder}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  clear: { marginRight: -14 },
  link: { flex: 1 },
});
