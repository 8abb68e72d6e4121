import useErrorText from '../../../hooks/useErrorText';

/** Words a refusal by its cause, such as a seminar that has just ended. */
export default function useRefusalText() {
  const {errorText, problemText} = useErrorText();
  return failure =>
    problemText(Object.values(failure.fields ?? {})[0]) ?? errorText(failure);
}
