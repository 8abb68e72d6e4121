import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {validate} from '@exhibition/rules/schema';
import {languagesOf} from '@exhibition/rules/seminars';
import {CAPTION_LIMIT, liveCaptionInput} from '@exhibition/rules/streams';
import {languageOption} from '../../../components/languageOptions';
import Card from '../../../components/ui/Card';
import Pills from '../../../components/ui/Pills';
import Text from '../../../components/ui/Text';
import TextField from '../../../components/ui/TextField';
import useErrorText from '../../../hooks/useErrorText';
import {useSendCaptionMutation} from '../../../store/streams';
import {idsOf} from '../useStream';

/** Enter sends a line and empties the field at once, so that typing never waits for the server. */
export default function LiveCaptions({seminar}) {
  const {t} = useTranslation();
  const {errorText, problemText} = useErrorText();
  const [sendCaption] = useSendCaptionMutation();
  const [language, setLanguage] = useState(seminar.language);
  const [text, setText] = useState('');
  const [shown, setShown] = useState();
  const [problem, setProblem] = useState();
  const lastSent = useRef(Promise.resolve());
  // What failed lines have put back at the start of the field.
  const returned = useRef('');
  const languages = languagesOf(seminar);

  async function deliver(line) {
    const {error} = await sendCaption({...idsOf(seminar), ...line});
    if (error) {
      const earlier = returned.current;
      returned.current += `${line.text} `;
      setText(typed => {
        const at = typed.startsWith(earlier) ? earlier.length : 0;
        return `${typed.slice(0, at)}${line.text} ${typed.slice(at)}`;
      });
      setProblem(errorText(error));
    } else {
      setShown(line.text);
    }
  }

  function submit() {
    const {value, fields} = validate(liveCaptionInput, {language, text});
    setProblem(problemText(fields?.text));
    if (value) {
      setText('');
      returned.current = '';
      lastSent.current = lastSent.current.then(() => deliver(value));
    }
  }

  return (
    <Card title={t('streams.captions.live')}>
      {languages.length > 1 && (
        <Pills
          label={t('streams.captions.language')}
          options={languages.map(languageOption)}
          value={language}
          onChange={setLanguage}
        />
      )}
      <TextField
        label={t('streams.captions.line')}
        hint={t('streams.captions.lineHint')}
        error={problem}
        limit={CAPTION_LIMIT}
        value={text}
        enterKeyHint="send"
        blurOnSubmit={false}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      {Boolean(shown) && (
        <Text userText color="muted">
          {shown}
        </Text>
      )}
    </Card>
  );
}
