import {confirm} from '../../../components/ui/confirm';
import {toast} from '../../../components/ui/toast';
import useErrorText from '../../../hooks/useErrorText';

/** Gives a function that asks `question`, starts a mutation if the answer is yes, and says how it went. */
export default function useConfirmed() {
  const {refusalText} = useErrorText();
  return async ({done, ...question}, start) => {
    if (await confirm(question)) {
      await start()
        .unwrap()
        .then(
          () => toast.success(done),
          error => toast.error(refusalText(error)),
        );
    }
  };
}
