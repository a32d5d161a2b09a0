import {useEffect, useState} from 'react';

/** Holds the panel's values, and applies them again each time the phone starts. */
export function usePhoneControls() {
  const [controls, setControls] = useState(null);
  const [values, setValues] = useState(new Map());

  useEffect(() => {
    function attachPhone({detail: phoneControls}) {
      values.forEach((value, setting) => setting.apply(phoneControls, value));
      setControls(phoneControls);
    }
    window.addEventListener('phonestart', attachPhone);
    return () => window.removeEventListener('phonestart', attachPhone);
  }, [values]);

  function changeSetting(setting, value) {
    setting.apply(controls, value);
    setValues(new Map(values).set(setting, value));
  }

  return {controls, values, changeSetting};
}
