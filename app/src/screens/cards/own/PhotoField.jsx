import {useTranslation} from 'react-i18next';
import useFormField from '../../../components/ui/useFormField';
import UploadField from '../../../components/UploadField';

export default function PhotoField(props) {
  const {t} = useTranslation();
  return (
    <UploadField
      purpose="photo"
      label={t('cards.field.photo')}
      {...useFormField('photoUrl')}
      {...props}
    />
  );
}
