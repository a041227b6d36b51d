import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, View} from 'react-native';
import type {CardImage} from '../../../lib/Interfaces/CardRenderer';
import {layout} from '../../../styles/layout';
import {createThemedStyles, useColors} from '../../../styles/theme';
import {radius, spacing} from '../../../styles/tokens';
import {AppText} from '../../Common/AppText';
import {Icon} from '../../Common/Icon';
import {TextButton} from '../../Common/TextButton';
import type {AsyncResult} from '../../Hooks/useAsyncResult';

interface CardPreviewProps {
  result: AsyncResult<CardImage>;
}

export const CardPreview: FC<CardPreviewProps> = ({result}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  // The frame keeps its size during a redraw, so the controls below stay put.
  const [aspectRatio, setAspectRatio] = useState(1);
  const imageRatio =
    result.status === 'ready'
      ? result.value.width / result.value.height
      : aspectRatio;
  if (imageRatio !== aspectRatio) {
    setAspectRatio(imageRatio);
  }

  return (
    <View
      style={[layout.center, layout.tightStack, styles.frame, {aspectRatio}]}>
      {result.status === 'ready' && (
        <Image
          accessible
          role="img"
          aria-label={t('share.preview')}
          source={{uri: `data:image/png;base64,${result.value.pngBase64}`}}
          fadeDuration={0}
          style={styles.image}
        />
      )}
      {result.status === 'pending' && (
        <>
          <ActivityIndicator color={colors.primary} />
          <AppText color="textSecondary">{t('share.drawing')}</AppText>
        </>
      )}
      {result.status === 'failed' && (
        <>
          <Icon name="error" size={32} color="danger" />
          <AppText role="alert">{t('share.failed')}</AppText>
          <TextButton label={t('common.retry')} onPress={result.retry} />
        </>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  frame: {
    width: '100%',
    marginBottom: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
    boxShadow: `0 8px 20px -6px ${colors.shadow}`,
  },
  image: {width: '100%', height: '100%', borderRadius: radius.card},
}));
