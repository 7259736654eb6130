import { bindActionCreators } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

/** Returns stable functions that dispatch `actionCreators`, passing `id` first if it is given. */
export function useBoundActions(actionCreators, id) {
  const dispatch = useDispatch();
  return useMemo(() => {
    if (id === undefined) return bindActionCreators(actionCreators, dispatch);
    return Object.fromEntries(
      Object.entries(actionCreators).map(([name, createAction]) => [
        name,
        (...args) => dispatch(createAction(id, ...args)),
      ]),
    );
  }, [actionCreators, dispatch, id]);
}
