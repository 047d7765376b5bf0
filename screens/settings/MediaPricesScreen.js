import { AppText } from '../../components/common/AppText';
import { AskingButton } from '../../components/common/Dialog';
import { MediaPriceField } from '../../components/common/fields/MediaPriceField';
import { TextField } from '../../components/common/fields/TextField';
import { BACK_TO_TODAY, FormPage } from '../../components/common/FormPage';
import { Panel } from '../../components/common/Panel';
import { useTableForm } from '../../hooks/useTableForm';
import { priceAsBought, readTypedPrice } from '../../rules/form/mediaPrice';
import { mediaPricesForm, NEW_MEDIA } from '../../rules/form/tableForms';
import { MEDIA } from '../../rules/trade';
import { removeMedia, useSettings } from '../../store/settings';

function Price({ id, label, saved, field }) {
  const [price, unit] = [field(`${id}.pricePerLb`), field(`${id}.boughtBy`)];

  // The saved price is shown in the new unit. One just typed was meant for it, and stays.
  function changeUnit(boughtBy) {
    const { value } = readTypedPrice({ text: price.value, boughtBy: unit.value });
    if (value === saved?.pricePerLb) price.onChange(String(priceAsBought(value, boughtBy)));
    unit.onChange(boughtBy);
  }

  return (
    <MediaPriceField label={label} unit={{ value: unit.value, onChange: changeUnit }} {...price} />
  );
}

export function MediaPricesScreen() {
  const media = useSettings(({ mediaType }) => mediaType);
  const form = useTableForm(mediaPricesForm);
  const added = Object.entries(media).filter(([id]) => !(id in MEDIA));
  return (
    <FormPage title="Media prices" form={form} afterSave={BACK_TO_TODAY}>
      {(field) => (
        <>
          <Panel>
            <AppText quiet>
              Type each price as you buy it. An estimate asks for any left at 0.
            </AppText>
            {Object.entries(MEDIA).map(([id, name]) => (
              <Price key={id} id={id} label={name} saved={media[id]} field={field} />
            ))}
          </Panel>
          {added.map(([id, saved]) => (
            <Panel key={id} icon="cube" title={saved.name}>
              <TextField label="Name" {...field(`${id}.name`)} />
              <Price id={id} label="Price" saved={saved} field={field} />
              <AskingButton
                look="danger"
                icon="trash-outline"
                title="Remove"
                label={`Remove ${saved.name}`}
                question="Remove this media?"
                message="The rates you kept for it go too. Saved jobs keep its name and price."
                answer="Remove"
                onPress={() => removeMedia(id)}
              />
            </Panel>
          ))}
          <Panel icon="add" title="Add a media">
            <TextField
              label="Name"
              placeholder="Such as corn cob"
              {...field(`${NEW_MEDIA}.name`)}
            />
            <Price id={NEW_MEDIA} label="Price" field={field} />
          </Panel>
        </>
      )}
    </FormPage>
  );
}
