import type {FC} from 'react';
import type {FieldError} from '../../lib/Domain/validation';
import {Caption} from '../Common/AppText';
import {Notice} from '../Common/Notice';
import {useFormatters} from '../Hooks/useFormatters';

interface FieldErrorProps {
  error: FieldError | null;
}

/** For an error directly under a text field. */
export const FieldErrorText: FC<FieldErrorProps> = ({error}) => {
  const {formatError} = useFormatters();
  return (
    error && (
      <Caption role="alert" aria-live="polite" color="danger">
        {formatError(error)}
      </Caption>
    )
  );
};

/** For an error under a card of rows. */
export const FieldErrorNotice: FC<FieldErrorProps> = ({error}) => {
  const {formatError} = useFormatters();
  return error && <Notice tone="danger" message={formatError(error)} />;
};
