import useErrorText from './useErrorText';
import useTime from './useTime';

/** Words for a refused sign-in or entry, with the opening time in the viewer's named zone. */
export default function useEntryErrorText() {
  const {errorText} = useErrorText();
  const {formatWithZone} = useTime();
  return failure =>
    errorText(
      failure.opensAt
        ? {...failure, date: formatWithZone(failure.opensAt)}
        : failure,
    );
}
