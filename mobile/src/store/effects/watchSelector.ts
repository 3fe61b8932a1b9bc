import type { Unsubscribe } from '../../platform/common';
import type { AppStore, RootState } from '../store';

/** Calls `onChange` whenever the selected value changes. */
export function watchSelector<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  onChange: (value: Value) => void,
): Unsubscribe {
  let lastValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== lastValue) {
      lastValue = value;
      onChange(value);
    }
  });
}
