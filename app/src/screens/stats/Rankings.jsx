import {useTranslation} from 'react-i18next';
import {localised} from '@exhibition/rules/languages';
import Card from '../../components/ui/Card';
import ExportButton from './ExportButton';
import FigureTable from './FigureTable';

/** A card each for the top stands and products. With a `scope`, all stands can be exported. */
export default function Rankings({
  data: {topStands, topProducts},
  scope,
  style,
}) {
  const {t, i18n} = useTranslation();
  const isWholeEvent = topStands.length > 0;
  return (
    <>
      {isWholeEvent && (
        <Card title={t('stats.topStands')} style={style}>
          <FigureTable
            label={t('stats.topStands')}
            heading={t('stats.stand')}
            figures={['visits']}
            rows={topStands.map(stand => ({
              ...stand,
              key: stand.id,
              name: stand.companyName,
            }))}
          />
          {scope && (
            <ExportButton scope={scope} path="/stands.csv" name="stands" />
          )}
        </Card>
      )}
      {topProducts.length > 0 && (
        <Card title={t('stats.topProducts')} style={style}>
          <FigureTable
            label={t('stats.topProducts')}
            heading={t('stats.product')}
            figures={['productViews']}
            rows={topProducts.map(product => ({
              ...product,
              key: product.id,
              name: localised(product, 'name', i18n.language),
              note: isWholeEvent && product.companyName,
            }))}
          />
        </Card>
      )}
    </>
  );
}
