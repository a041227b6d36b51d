import type {FC} from 'react';
import type {Template} from '../../lib/Domain/entities';
import {useColors} from '../../styles/theme';
import {WeightBar} from '../Common/WeightBar';

interface TemplateBarProps {
  template: Template;
}

export const TemplateBar: FC<TemplateBarProps> = ({template}) => {
  const colors = useColors();
  return (
    <WeightBar
      weights={template.steps.map(step => step.weightDays)}
      tint={template.builtIn ? colors.primary : colors.work.teal}
    />
  );
};
