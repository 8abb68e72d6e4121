import {useTranslation} from 'react-i18next';
import IdentificationIcon from 'react-native-heroicons/outline/IdentificationIcon';
import EmptyState from '../../../components/ui/EmptyState';
import QueryState from '../../../components/ui/QueryState';
import {useLeadQuery} from '../../../store/cardsLeads';
import CardActions from '../parts/CardActions';
import CardDetails from '../parts/CardDetails';
import CardFace from '../parts/CardFace';
import Columns from '../parts/Columns';
import StackPage from '../../../components/StackPage';
import LeadFacts from './LeadFacts';
import LeadForm from './LeadForm';
import StaffOnly from './StaffOnly';
import useRereading from './useRereading';

function LeadPage({stand, userId}) {
  const {t} = useTranslation();
  const query = useLeadQuery({...stand, userId}, useRereading());

  const face = ({card}) => (
    <CardFace card={card}>
      <CardActions card={card} thread={{userId, asStand: true}} />
      <CardDetails card={card} />
    </CardFace>
  );

  return (
    <StackPage title={t('cards.lead.title')}>
      {query.error?.error === 'not_found' ? (
        <EmptyState
          icon={IdentificationIcon}
          title={t('cards.contact.gone')}
          hint={t('cards.contact.goneHint')}
        />
      ) : (
        <QueryState query={query} skeleton="cards">
          {lead => (
            <Columns start={face(lead)}>
              <LeadFacts lead={lead} />
              <LeadForm
                stand={stand}
                lead={lead}
                reread={() => query.refetch().unwrap()}
              />
            </Columns>
          )}
        </QueryState>
      )}
    </StackPage>
  );
}

export default function Lead({route: {params}}) {
  return (
    <StaffOnly>
      {stand => (
        <LeadPage key={params.userId} stand={stand} userId={params.userId} />
      )}
    </StaffOnly>
  );
}
