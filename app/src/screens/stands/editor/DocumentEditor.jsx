import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {dotted} from '@exhibition/rules/formats';
import {STAND_LIMITS, newDocumentInput} from '@exhibition/rules/stands';
import TranslatedFields from '../../../components/TranslatedFields';
import useFormField from '../../../components/ui/useFormField';
import UploadField from '../../../components/UploadField';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import useFileSize from '../../../hooks/useFileSize';
import ItemEditor from './ItemEditor';

const BLANK = {title: '', fileUrl: null, translations: {}};

const titleFrom = fileName =>
  fileName.replace(/\.pdf$/i, '').replace(/_+/g, ' ');

function DocumentFields({record, onBusyChange}) {
  const {t} = useTranslation();
  const {event} = useCurrentEvent();
  const fileSize = useFileSize();
  const file = useFormField('fileUrl');
  const {values, setValues} = useFormikContext();
  const [uploaded, setUploaded] = useState(null);
  const {name, sizeBytes} =
    uploaded?.url === file.value ? uploaded : {sizeBytes: record.sizeBytes};

  function take(fileUrl, stored) {
    setUploaded(stored);
    setValues({
      ...values,
      fileUrl,
      title: values.title || titleFrom(stored.name),
    });
  }

  return (
    <>
      <UploadField
        {...file}
        required
        purpose="document"
        label={t('stands.editor.fields.fileUrl')}
        caption={dotted([name, sizeBytes && fileSize(sizeBytes)])}
        onChange={take}
        onBusyChange={onBusyChange}
      />
      <TranslatedFields
        languages={event.languages}
        fields={[
          {
            name: 'title',
            label: t('stands.editor.fields.title'),
            limit: STAND_LIMITS.documentTitle,
          },
        ]}
      />
    </>
  );
}

export default function DocumentEditor({route}) {
  return (
    <ItemEditor
      list="documents"
      id={route.params?.id}
      schema={newDocumentInput}
      blank={BLANK}
      Fields={DocumentFields}
    />
  );
}
