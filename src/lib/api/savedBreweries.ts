import type { AppThunk } from '../../store/store';
import { api } from './generated/endpoints';

/** Updates the cached list at once. On failure it restores the list and rejects. */
export function setBrewerySaved(breweryId: string, isSaved: boolean): AppThunk<Promise<void>> {
  return async dispatch => {
    const patch = dispatch(
      api.util.updateQueryData('listSavedBreweries', undefined, list => {
        const otherItems = list.items.filter(item => item.breweryId !== breweryId);
        list.items = isSaved ? [...otherItems, { breweryId }] : otherItems;
      }),
    );
    const endpoint = isSaved ? api.endpoints.addSavedBrewery : api.endpoints.removeSavedBrewery;
    try {
      await dispatch(endpoint.initiate({ id: breweryId }, { track: false })).unwrap();
    } catch (error) {
      patch.undo();
      throw error;
    }
  };
}
