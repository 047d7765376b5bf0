import { useState } from 'react';
import { searchText, searchWords } from '../../rules/text/search';
import { SearchField } from '../common/fields/TextField';

const MOST_IN_SIGHT = 10;

/**
 * Draws `children(row)` for a few of what may be a hundred `rows`, with a search for the rest, so that
 * the form is as quick as a short one. A row that `hasError` is never out of sight.
 */
export function FindableRows({ label, rows, nameOf, hasError, children }) {
  const [search, setSearch] = useState('');
  const isLong = rows.length > MOST_IN_SIGHT;
  const words = isLong ? searchWords(search) : [];
  const found = rows.filter((row) => words.every((word) => searchText(nameOf(row)).includes(word)));
  const first = found.slice(0, MOST_IN_SIGHT);
  // It stays once corrected, or it would vanish in the middle of the typing.
  const [wrong, setWrong] = useState([]);
  const newlyWrong = rows
    .filter(hasError)
    .map(nameOf)
    .filter((name) => !wrong.includes(name));
  if (newlyWrong.length > 0) setWrong([...wrong, ...newlyWrong]);
  return (
    <>
      {isLong && (
        <SearchField
          label={label}
          value={search}
          onChange={setSearch}
          hint={`Showing ${first.length} of ${rows.length}.`}
        />
      )}
      {rows.filter((row) => first.includes(row) || wrong.includes(nameOf(row))).map(children)}
    </>
  );
}
