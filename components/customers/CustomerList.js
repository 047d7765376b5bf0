import { useCustomerSearch } from '../../hooks/queries';
import { SearchField } from '../common/fields/TextField';
import { ListCard } from '../common/ListCard';
import { PagedList } from '../common/PagedList';
import { EmptyList } from '../common/EmptyList';

export function CustomerList({ search, onSearch, onPick }) {
  const { rows, loadMore } = useCustomerSearch(search);
  return (
    <PagedList
      rows={rows}
      loadMore={loadMore}
      header={<SearchField label="Search customers" value={search} onChange={onSearch} />}
      renderRow={({ id, name, contact }) => (
        <ListCard title={name} lines={[contact]} onPress={() => onPick(id)} />
      )}
      empty={
        <EmptyList
          icon="people-outline"
          title={search.trim() ? 'No one by that name' : 'No customers yet'}
          message="Add one with the button below."
        />
      }
    />
  );
}
