import {Formik, getIn} from 'formik';
import {useCallback, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {validate} from '@exhibition/rules/schema';
import useErrorText from '../../hooks/useErrorText';
import {space} from '../../theme';
import {FormContext} from './formContext';

const asTyped = values => values;

export default function Form({
  schema,
  prepare = asTyped,
  check,
  onSubmit,
  describeError,
  onDirtyChange,
  style,
  children,
  ...props
}) {
  // What the server last refused, with the values that it saw.
  const [refusal, setRefusal] = useState(null);

  function judge(values) {
    const {value, fields} = validate(schema, prepare(values));
    return {value, fields: fields ?? check?.(value)};
  }

  async function send(values, helpers) {
    setRefusal(null);
    try {
      await onSubmit(judge(values).value, helpers);
    } catch (failure) {
      if (!failure.error) {
        console.error(failure);
      }
      setRefusal({failure, values});
    }
  }

  return (
    <Formik
      validate={values => judge(values).fields}
      validateOnBlur={false}
      onSubmit={send}
      onReset={() => setRefusal(null)}
      {...props}>
      {formik => (
        <FormState {...{formik, refusal, describeError, onDirtyChange}}>
          <View style={[styles.form, style]}>
            {typeof children === 'function' ? children(formik) : children}
          </View>
        </FormState>
      )}
    </Formik>
  );
}

/** The server's word on a field stands until that field is changed. */
const standingProblems = (refusal, values) =>
  Object.fromEntries(
    Object.entries(refusal?.failure.fields ?? {}).filter(
      ([name]) => getIn(values, name) === getIn(refusal.values, name),
    ),
  );

function FormState({formik, refusal, describeError, onDirtyChange, children}) {
  const {errorText, problemText} = useErrorText();
  const [fields, setFields] = useState([]);
  const {dirty} = formik;

  useEffect(() => {
    onDirtyChange?.(dirty);
  }, [dirty, onDirtyChange]);

  const register = useCallback((name, inputRef) => {
    const field = {name, inputRef};
    setFields(known => [...known, field]);
    return () => setFields(known => known.filter(other => other !== field));
  }, []);

  // Nobody is corrected before their first try.
  const problems = {
    ...standingProblems(refusal, formik.values),
    ...(formik.submitCount > 0 && formik.errors),
  };
  const inputs = fields.filter(field => field.inputRef);

  function errorMessage() {
    const failure = refusal?.failure;
    const described = failure && describeError?.(failure);
    if (described) {
      return described;
    }
    if (failure && !failure.fields) {
      return errorText(failure);
    }
    const withoutField = Object.keys(problems).find(
      name => !fields.some(field => field.name === name),
    );
    return withoutField && problemText(problems[withoutField]);
  }

  async function submit() {
    if (formik.isSubmitting) {
      return;
    }
    formik.submitForm();
    const errors = await formik.validateForm();
    inputs.find(({name}) => errors[name])?.inputRef.current?.focus();
  }

  function focusAfter(name) {
    const next = inputs[inputs.findIndex(field => field.name === name) + 1];
    next?.inputRef.current?.focus();
  }

  return (
    <FormContext
      value={{
        problemOf: name => problems[name],
        errorMessage: errorMessage(),
        register,
        focusAfter,
        submit,
      }}>
      {children}
    </FormContext>
  );
}

const styles = StyleSheet.create({form: {gap: space.lg}});
