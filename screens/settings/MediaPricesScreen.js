import { memo } from 'react';
import { AppText } from '../../components/common/AppText';
import { DeleteButton } from '../../components/common/DeleteButton';
import { MediaPriceField } from '../../components/common/fields/MediaPriceField';
import { TextField } from '../../components/common/fields/TextField';
import { BACK_TO_TODAY, FormPage } from '../../components/common/FormPage';
import { Panel } from '../../components/common/Panel';
import { FindableRows } from '../../components/settings/FindableRows';
import { useTableForm } from '../../hooks/useTableForm';
import { priceInUnit } from '../../rules/form/mediaPrice';
import { mediaPricesForm, NEW_MEDIA } from '../../rules/form/tableForms';
import { MEDIA } from '../../rules/trade';
import { removeMedia, useSettings } from '../../store/settings';

/** `name` is a field too where the owner may change it. A keystroke redraws its own media alone. */
const Media = memo(function Media({ id, saved, name, price, unit, use }) {
  const isBuiltIn = id in MEDIA;
  const title = saved?.name ?? 'Add a media';

  function changeUnit(boughtBy) {
    const typed = { text: price.value, boughtBy: unit.value };
    price.onChange(priceInUnit(typed, boughtBy, saved?.pricePerLb));
    unit.onChange(boughtBy);
  }

  return (
    <Panel icon={saved ? 'cube' : 'add'} title={isBuiltIn ? undefined : title}>
      {!isBuiltIn && <TextField label="Name" placeholder="Such as corn cob" {...name} />}
      <MediaPriceField
        label={isBuiltIn ? title : 'Price'}
        unit={{ value: unit.value, onChange: changeUnit }}
        {...price}
      />
      <TextField
        bare
        kind="number"
        label={saved ? `Use of ${title.toLowerCase()}` : 'Use'}
        prefix="Use"
        unit="% of the table"
        {...use}
      />
      {saved && !isBuiltIn && (
        <DeleteButton
          title="Remove"
          label={`Remove ${title}`}
          question="Remove this media?"
          message="The rates you kept for it go too. Saved jobs keep its name and price."
          answer="Remove"
          onPress={() => removeMedia(id)}
        />
      )}
    </Panel>
  );
});

const fieldsOf = (field, id) => ({
  name: field(`${id}.name`),
  price: field(`${id}.pricePerLb`),
  unit: field(`${id}.boughtBy`),
  use: field(`${id}.usePct`),
});

export function MediaPricesScreen() {
  const media = useSettings(({ mediaType }) => mediaType);
  const form = useTableForm(mediaPricesForm);
  const draw = (id) => <Media key={id} id={id} saved={media[id]} {...fieldsOf(form.field, id)} />;
  return (
    <FormPage title="Media prices" form={form} afterSave={BACK_TO_TODAY}>
      {(field) => (
        <>
          <AppText quiet>
            Type each price as you buy it. An estimate asks for any left at 0. Use is how many
            pounds it takes, beside your consumption table: less for garnet, and far less for grit
            that you use again.
          </AppText>
          {Object.keys(MEDIA).map(draw)}
          <FindableRows
            label="Find a media of your own"
            rows={Object.keys(media).filter((id) => !(id in MEDIA))}
            nameOf={(id) => media[id].name}
            hasError={(id) => Object.values(fieldsOf(field, id)).some(({ error }) => error)}
          >
            {draw}
          </FindableRows>
          {draw(NEW_MEDIA)}
        </>
      )}
    </FormPage>
  );
}
