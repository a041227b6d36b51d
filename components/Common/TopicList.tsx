import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/tokens';
import {AppText} from './AppText';
import {CardList} from './Card';
import {Icon} from './Icon';
import type {IconName} from './icons';

interface TopicListProps {
  topics: {icon: IconName; title: string; text: string}[];
}

/** A card of short titled paragraphs. */
export const TopicList: FC<TopicListProps> = ({topics}) => (
  <CardList>
    {topics.map(({icon, title, text}) => (
      <View key={title} style={styles.topic}>
        <View style={layout.row}>
          <Icon name={icon} />
          <AppText variant="headline" role="heading">
            {title}
          </AppText>
        </View>
        <AppText color="textSecondary">{text}</AppText>
      </View>
    ))}
  </CardList>
);

const styles = StyleSheet.create({
  topic: {gap: spacing.xs, paddingVertical: spacing.lg},
});
