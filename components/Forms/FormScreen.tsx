import type {FC, ReactNode} from 'react';
import {FormHeader} from '../Common/Header';
import {Screen, type ScrollRef} from '../Common/Screen';
import type {Form} from '../Hooks/useForm';

interface FormScreenProps {
  title: string;
  form: Pick<Form<unknown>, 'cancel' | 'isSaving'>;
  onSave: () => void;
  scrollRef?: ScrollRef;
  children: ReactNode;
}

/** An editor with Cancel and Save in its header. */
export const FormScreen: FC<FormScreenProps> = ({
  title,
  form,
  onSave,
  ...screenProps
}) => (
  <Screen
    {...screenProps}
    header={
      <FormHeader
        title={title}
        onCancel={form.cancel}
        onSave={onSave}
        isSaving={form.isSaving}
      />
    }
  />
);
