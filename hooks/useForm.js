import {useState} from 'react';

/** Holds an editor's values, the error of each field, and whether it changed. */
export function useForm(initialValues) {
  const [startValues] = useState(initialValues);
  const [values, setValues] = useState(startValues);
  const [errors, setErrors] = useState({});

  function setValue(name, value) {
    setValues(previous => ({...previous, [name]: value}));
    setErrors(previous => ({...previous, [name]: undefined}));
  }

  /** Shows the messages in `nextErrors` and returns whether there are none. */
  function checkErrors(nextErrors) {
    setErrors(nextErrors);
    return !Object.values(nextErrors).some(Boolean);
  }

  return {
    values,
    errors,
    isDirty: JSON.stringify(values) !== JSON.stringify(startValues),
    setValue,
    checkErrors,
    bindField: name => ({
      value: values[name],
      error: errors[name],
      onChange: value => setValue(name, value),
    }),
  };
}
