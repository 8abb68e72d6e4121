import Button from '../../../components/ui/Button';
import useDownload from '../../../hooks/useDownload';

/** Hands over one card as a vCard. */
export default function SaveCardButton({card, ...props}) {
  const {save, saving} = useDownload();
  const file = {
    url: `/events/${card.eventId}/cards/${card.userId}/card.vcf`,
    name: `${Array.from(card.name).slice(0, 50).join('')}.vcf`,
  };
  return (
    <Button
      compact
      variant="tonal"
      busy={Boolean(saving)}
      onPress={() => save(file)}
      {...props}
    />
  );
}
