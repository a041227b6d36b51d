import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {MIN_TOUCH_SIZE, spacing} from '../../styles/tokens';
import {AppText} from './AppText';

interface SectionHeaderProps {
  title: string;
  /** Actions or a summary at the end of the line. */
  children?: ReactNode;
}

export const SectionHeader: FC<SectionHeaderProps> = ({title, children}) => (
  <View style={[layout.spreadRow, styles.header]}>
    <AppText variant="headline" role="heading">
      {title}
    </AppText>
    <View style={[layout.wrappingRow, layout.shrink]}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    alignContent: 'center',
    marginBottom: -spacing.sm,
  },
});
