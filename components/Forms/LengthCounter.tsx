import type {FC} from 'react';
import {measureTextLength} from '../../lib/Domain/text';
import {Caption} from '../Common/AppText';
import {useFormatters} from '../Hooks/useFormatters';

interface LengthCounterProps {
  text: string;
  maxLength: number;
}

export const LengthCounter: FC<LengthCounterProps> = ({text, maxLength}) => {
  const {formatNumber} = useFormatters();
  const length = measureTextLength(text);
  return (
    <Caption color={length > maxLength ? 'danger' : 'textSecondary'}>
      {`${formatNumber(length)} / ${formatNumber(maxLength)}`}
    </Caption>
  );
};
