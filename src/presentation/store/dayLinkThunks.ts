import type { IsoDate } from '../../core/date/isoDate';
import type { ScrollTarget } from '../../core/document/scrollTarget';
import { linkOriginsChanged, selectDisplayedDate, selectLinkOrigins } from './dateSlice';
import type { LinkOrigin } from './dateSlice';
import { showDate } from './dayThunks';
import type { AppThunk } from './storeTypes';

function showLinkedDate(date: IsoDate, linkOrigins: LinkOrigin[]): AppThunk<void> {
  return (dispatch) => {
    void dispatch(showDate(date));
    dispatch(linkOriginsChanged(linkOrigins));
  };
}

/** Shows `date`, and records the displayed day for `returnFromDayLink`. */
export function followDayLink(date: IsoDate, originTarget: ScrollTarget | null = null): AppThunk<void> {
  return (dispatch, getState) => {
    const origin = { date: selectDisplayedDate(getState()), target: originTarget };
    if (date !== origin.date) dispatch(showLinkedDate(date, [...selectLinkOrigins(getState()), origin]));
  };
}

export function returnFromDayLink(): AppThunk<void> {
  return (dispatch, getState) => {
    const linkOrigins = selectLinkOrigins(getState());
    const origin = linkOrigins.at(-1);
    if (origin) dispatch(showLinkedDate(origin.date, linkOrigins.slice(0, -1)));
  };
}
