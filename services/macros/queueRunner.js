import {getUserMessage} from '../radio/radioErrors';
import {runStep} from './stepRunner';

const MAX_ITEM_COUNT = 100;

export function isUnfinishedItem({state}) {
  return state === 'Pending' || state === 'Running';
}

/** Runs authorized macros one at a time. `onChange` receives the queue items. */
export function createQueueRunner({keyingMonitor, onChange}) {
  // The execution details of each unfinished item, by item id.
  const runs = new Map();
  let items = [];
  let lastItemId = 0;
  // Stays true after Cancel until the step's command, such as a band change,
  // has settled.
  let isStepInProgress = false;

  function setItems(nextItems) {
    items = nextItems;
    onChange(items);
  }

  function updateItem(itemId, patch) {
    setItems(
      items.map(item => (item.id === itemId ? {...item, ...patch} : item)),
    );
  }

  function finishItem(itemId, state, error = null) {
    runs.get(itemId).abortController.abort();
    runs.delete(itemId);
    updateItem(itemId, {state, error});
    keyingMonitor.reportRunEnd(itemId, {isAborted: state !== 'Done'});
  }

  async function runItem({id, steps}) {
    const {abortController, ...target} = runs.get(id);
    const {signal} = abortController;
    const context = {...target, signal, runId: id, keyingMonitor};
    let errorMessage = null;

    isStepInProgress = true;
    updateItem(id, {state: 'Running', startedAt: Date.now()});
    try {
      for (let index = 0; index < steps.length && !signal.aborted; index++) {
        updateItem(id, {stepIndex: index});
        await runStep(steps[index], context);
      }
    } catch (error) {
      errorMessage = getUserMessage(error);
    }
    if (!signal.aborted) {
      finishItem(id, errorMessage ? 'Failed' : 'Done', errorMessage);
    }
    isStepInProgress = false;
    startNextItem();
  }

  function startNextItem() {
    const nextItem = items.find(isUnfinishedItem);
    if (nextItem && !isStepInProgress) {
      runItem(nextItem);
    }
  }

  /** `target` is `{connection, sliceId, isConfirmed}`. */
  function addItem({id: macroId, name, steps}, target) {
    const id = ++lastItemId;
    runs.set(id, {...target, abortController: new AbortController()});
    setItems([
      ...items.filter(
        item => isUnfinishedItem(item) || item.id > id - MAX_ITEM_COUNT,
      ),
      {
        id,
        macroId,
        name,
        steps,
        state: 'Pending',
        stepIndex: 0,
        error: null,
        startedAt: null,
      },
    ]);
    startNextItem();
  }

  function cancelItem(itemId) {
    if (runs.has(itemId)) {
      finishItem(itemId, 'Cancelled');
    }
  }

  function cancelAllItems(reason) {
    [...runs.keys()].forEach(itemId => finishItem(itemId, 'Cancelled', reason));
  }

  function clearFinishedItems() {
    setItems(items.filter(isUnfinishedItem));
  }

  return {addItem, cancelItem, cancelAllItems, clearFinishedItems};
}
