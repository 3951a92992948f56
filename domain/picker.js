/** Route params that keep the list of communities showing, for someone who has only one. */
export const STAY_ON_PICKER = { list: '1' };

export const PICKER_PATH = `/?list=${STAY_ON_PICKER.list}`;
