import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { Page } from '../../components/common/Page';
import { CustomerList } from '../../components/customers/CustomerList';

export function CustomersScreen({ navigation }) {
  const [search, setSearch] = useState('');
  const open = (customerId) => navigation.navigate('Customer', { customerId });
  return (
    <Page
      fixed
      title="Customers"
      actions={<Button look="main" icon="person-add" title="Add customer" onPress={() => open()} />}
    >
      <CustomerList search={search} onSearch={setSearch} onPick={open} />
    </Page>
  );
}
