// Whether this device shows the hall and its booths in 3D, and where the visitor stands in it.
import {createSlice} from '@reduxjs/toolkit';
import {AccessibilityInfo} from 'react-native';
import {hasScreenReader, isLowPower} from '../platform/hallDevice';
import {declareSetting} from '../services/stored';
import {addSlice} from './index';

export const [IN_3D, AS_LIST] = ['3d', 'list'];

const choice = declareSetting({name: 'hall.view', version: 1});

const hallView = createSlice({
  name: 'hallView',
  initialState: {
    view: null,
    hasFailed: false,
    place: null,
    hasMoved: false,
    soughtId: null,
  },
  reducers: {
    viewDecided(state, {payload}) {
      state.view ??= payload;
    },
    viewChosen: (state, {payload}) => ({
      ...state,
      view: payload,
      hasFailed: false,
    }),
    drawingFailed: state => ({...state, view: AS_LIST, hasFailed: true}),
    // The first place is where the page put the visitor.
    placeReached: (state, {payload}) => ({
      ...state,
      place: payload,
      hasMoved: Boolean(state.place),
    }),
    // One look at the hall is not a choice, so it is not remembered.
    standSought: (state, {payload}) => ({
      ...state,
      view: IN_3D,
      soughtId: payload,
    }),
    standReached: state => ({...state, soughtId: null}),
  },
  selectors: {
    selectHallView: state => state.view,
    selectDrawingFailed: state => state.hasFailed,
    selectPlace: state => state.place,
    selectHasMoved: state => state.hasMoved,
    selectSoughtId: state => state.soughtId,
  },
});
addSlice(hallView);

const {viewDecided, viewChosen} = hallView.actions;
export const {drawingFailed, placeReached, standSought, standReached} =
  hallView.actions;
export const {
  selectHallView,
  selectDrawingFailed,
  selectPlace,
  selectHasMoved,
  selectSoughtId,
} = hallView.selectors;

async function usualView() {
  const prefersList =
    (await AccessibilityInfo.isReduceMotionEnabled()) ||
    (await hasScreenReader()) ||
    (await isLowPower());
  return prefersList ? AS_LIST : IN_3D;
}

/** Takes the person's choice, or else what suits the device. */
export const decideView = () => async dispatch => {
  const decide = async () => (await choice.read()) ?? usualView();
  dispatch(viewDecided(await decide().catch(() => AS_LIST)));
};

export const chooseView = view => dispatch => {
  dispatch(viewChosen(view));
  // On a full device the choice lasts until the app is closed.
  choice.write(view).catch(() => {});
};
