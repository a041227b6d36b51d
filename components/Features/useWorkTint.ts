import type {Work} from '../../lib/Domain/entities';
import {useColors} from '../../styles/theme';

export const useWorkTint = ({
  colorId,
  status,
}: Pick<Work, 'colorId' | 'status'>): string => {
  const colors = useColors();
  return status === 'archived' ? colors.textSecondary : colors.work[colorId];
};
