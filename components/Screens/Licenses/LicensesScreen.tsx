import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import licenses from '../../../assets/licenses.json';
import {spacing} from '../../../styles/tokens';
import type {ScreenProps} from '../../App/routes';
import {AppText, Caption} from '../../Common/AppText';
import {CardList} from '../../Common/Card';
import {BackHeader} from '../../Common/Header';
import {ButtonRow} from '../../Common/ListRow';
import {Screen} from '../../Common/Screen';

export const LicensesScreen: FC<ScreenProps<'Licenses'>> = ({navigation}) => {
  const {t} = useTranslation();
  const [expandedName, setExpandedName] = useState<string | null>(null);
  return (
    <Screen
      header={
        <BackHeader title={t('licenses.title')} onBack={navigation.goBack} />
      }>
      <AppText color="textSecondary">{t('licenses.intro')}</AppText>
      <CardList>
        {licenses.packages.map(({name, license, paragraphIndexes}) => {
          const isExpanded = name === expandedName;
          return (
            <View key={name}>
              <ButtonRow
                label={name}
                caption={license}
                hasChevron={!isExpanded}
                onPress={() => setExpandedName(isExpanded ? null : name)}
              />
              {isExpanded && (
                <Caption style={styles.text}>
                  {paragraphIndexes
                    .map(index => licenses.paragraphs[index])
                    .join('\n\n')}
                </Caption>
              )}
            </View>
          );
        })}
      </CardList>
    </Screen>
  );
};

const styles = StyleSheet.create({
  text: {paddingBottom: spacing.lg},
});
