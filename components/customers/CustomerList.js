import { useCustomerSearch } from '../../hooks/queries';
import { SearchField } from '../common/TextBox';
import { ListCard } from '../common/ListCard';
import { LongList } from '../common/LongList';
import { NothingYet } from '../common/NothingYet';

export function CustomerList({ search, onSearch, onPick }) {
  const { rows, loadMore } = useCustomerSearch(search);
  return (
    <LongList
      rows={rows}
      loadMore={loadMore}
      header={<SearchField label="Search customers" value={search} onChange={onSearch} />}
      renderRow={({ id, name, contact }) => (
        <ListCard title={name} lines={[contact]} onPress={() => onPick(id)} />
      )}
      empty={
        <NothingYet
          icon="people-outline"
          title={search.trim() ? 'No one by that name' : 'No customers yet'}
          message="Add one with the button below."
        />
      }
    />
  );
}
