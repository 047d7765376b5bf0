import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { Page } from '../../components/common/Page';
import { CustomerList } from '../../components/customers/CustomerList';
import { addCustomer, chooseCustomer } from '../../store/estimate';

export function PickCustomerScreen({ navigation }) {
  const [search, setSearch] = useState('');

  async function choose(customerId) {
    await chooseCustomer(customerId);
    if (navigation.isFocused()) navigation.goBack();
  }

  function add() {
    addCustomer(search);
    navigation.goBack();
  }

  return (
    <Page
      fixed
      title="Customer"
      actions={<Button look="main" icon="person-add" title="New customer" onPress={add} />}
    >
      <CustomerList search={search} onSearch={setSearch} onPick={choose} />
    </Page>
  );
}
