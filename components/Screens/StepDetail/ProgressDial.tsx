import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {IconButton} from '../../Common/IconButton';
import {ProgressRing} from '../../Common/ProgressRing';
import type {ChangeProgress} from '../../Hooks/useProgressChange';

/** The screen width that the paddings and the two buttons take. */
const RESERVED_WIDTH = 194;

interface ProgressDialProps {
  progress: number;
  tint: string;
  maxSize: number;
  onChange: ChangeProgress;
  /** Replaces the percentage in the centre. */
  children?: ReactNode;
}

/** A large ring between − and + buttons. */
export const ProgressDial: FC<ProgressDialProps> = ({
  progress,
  tint,
  maxSize,
  onChange,
  children,
}) => {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  const label = t('stepDetail.progress');
  return (
    <View style={styles.dial}>
      <IconButton
        isFilled
        icon="subtract"
        iconSize={18}
        label={t('common.decrease', {label})}
        disabled={progress === 0}
        onPress={() => onChange({type: 'decrease'})}
      />
      <ProgressRing
        label={label}
        progress={progress}
        tint={tint}
        size={Math.min(maxSize, width - RESERVED_WIDTH)}>
        {children}
      </ProgressRing>
      <IconButton
        isFilled
        icon="add"
        iconSize={18}
        label={t('common.increase', {label})}
        disabled={progress === 100}
        onPress={() => onChange({type: 'increase'})}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  dial: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
