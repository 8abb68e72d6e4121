import {useTranslation} from 'react-i18next';
import {PASSWORD_LENGTH} from '@exhibition/rules/limits';
import FormField from '../../components/ui/FormField';

export default function NewPasswordField() {
  const {t} = useTranslation();
  return (
    <FormField
      submits
      name="password"
      kind="newPassword"
      label={t('accounts.newPassword.label')}
      hint={t('accounts.newPassword.hint', {min: PASSWORD_LENGTH.min})}
    />
  );
}
