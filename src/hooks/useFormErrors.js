import {useState} from 'react';

const NO_ERRORS = {};

/**
 * Hides a form's errors until the first attempt to submit it.
 *
 * @param {Record<string, string | undefined>} errors The current message of each field.
 */
export function useFormErrors(errors) {
  const [submitCount, setSubmitCount] = useState(0);

  function validateForm() {
    setSubmitCount(count => count + 1);
    return !Object.values(errors).some(Boolean);
  }

  return {
    visibleErrors: submitCount > 0 ? errors : NO_ERRORS,
    submitCount,
    validateForm,
  };
}
