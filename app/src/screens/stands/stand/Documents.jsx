import {useTranslation} from 'react-i18next';
import DocumentTextIcon from 'react-native-heroicons/outline/DocumentTextIcon';
import {localised} from '@exhibition/rules/languages';
import Card from '../../../components/ui/Card';
import useFileSize from '../../../hooks/useFileSize';
import useFileSource from '../../../hooks/useFileSource';
import OutsideRow from './OutsideRow';

function DocumentRow({document}) {
  const {t, i18n} = useTranslation();
  const fileSize = useFileSize();
  const source = useFileSource(document.fileUrl);
  return (
    <OutsideRow
      url={source?.uri}
      icon={DocumentTextIcon}
      tone="danger"
      label={localised(document, 'title', i18n.language)}
      description={t('stands.stand.pdf', {size: fileSize(document.sizeBytes)})}
    />
  );
}

export default function Documents({documents}) {
  const {t} = useTranslation();
  return (
    documents.length > 0 && (
      <Card title={t('stands.stand.documents')}>
        {documents.map(document => (
          <DocumentRow key={document.id} document={document} />
        ))}
      </Card>
    )
  );
}
