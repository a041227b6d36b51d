import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layout, useIsNarrowScreen} from '../../styles/layout';
import {MAX_COMPACT_FONT_SCALE, spacing} from '../../styles/tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {TextButton} from './TextButton';

const SIDE_WIDTH = 76;
const NARROW_SIDE_WIDTH = 56;

interface HeaderProps {
  title?: string;
  leading: ReactNode;
  trailing: ReactNode;
  inset: number;
}

const Header: FC<HeaderProps> = ({title, leading, trailing, inset}) => {
  // Equal side widths keep the title centred.
  const sideStyle = [
    styles.side,
    {minWidth: useIsNarrowScreen() ? NARROW_SIDE_WIDTH : SIDE_WIDTH},
  ];
  return (
    <View style={[styles.header, {paddingHorizontal: inset}]}>
      <View style={sideStyle}>{leading}</View>
      <View style={layout.fill}>
        {title !== undefined && (
          <AppText
            variant="headline"
            role="heading"
            centered
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {title}
          </AppText>
        )}
      </View>
      <View style={[sideStyle, styles.trailingSide]}>{trailing}</View>
    </View>
  );
};

interface BackHeaderProps {
  title?: string;
  onBack: () => void;
  /** Icon buttons at the end of the header. */
  children?: ReactNode;
}

export const BackHeader: FC<BackHeaderProps> = ({title, onBack, children}) => {
  const {t} = useTranslation();
  return (
    <Header
      title={title}
      inset={spacing.sm}
      leading={
        <IconButton icon="back" label={t('common.back')} onPress={onBack} />
      }
      trailing={children}
    />
  );
};

interface FormHeaderProps {
  title: string;
  onCancel: () => void;
  onSave?: () => void;
  isSaving?: boolean;
}

export const FormHeader: FC<FormHeaderProps> = ({
  title,
  onCancel,
  onSave,
  isSaving,
}) => {
  const {t} = useTranslation();
  return (
    <Header
      title={title}
      inset={spacing.xl}
      leading={
        <TextButton
          label={t('common.cancel')}
          onPress={onCancel}
          maxFontScale={MAX_COMPACT_FONT_SCALE}
        />
      }
      trailing={
        onSave && (
          <TextButton
            label={t('common.save')}
            onPress={onSave}
            disabled={isSaving}
            maxFontScale={MAX_COMPACT_FONT_SCALE}
          />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  header: {minHeight: 52, flexDirection: 'row', alignItems: 'center'},
  side: {flexDirection: 'row'},
  trailingSide: {justifyContent: 'flex-end'},
});
