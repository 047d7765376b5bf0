import { placeOf } from '../../rules/job/weather';
import { dialable } from '../../rules/text/phone';
import { callPhone, showOnMap, textPhone } from '../../store/jobs';
import { Button } from '../common/Button';
import { Row } from '../common/layout';

export function ReachCustomer({ job, customer: { name, phone } }) {
  const place = job.siteAddress || placeOf(job);
  const hasNumber = Boolean(phone && dialable(phone));
  if (!hasNumber && !place) return null;
  return (
    <Row wrap>
      {hasNumber && (
        <>
          <Button
            grow
            icon="call-outline"
            title="Call"
            label={`Call ${name}`}
            onPress={() => callPhone(phone)}
          />
          <Button
            grow
            icon="chatbubble-outline"
            title="Text"
            label={`Text ${name}`}
            onPress={() => textPhone(phone)}
          />
        </>
      )}
      {place && (
        <Button
          grow
          icon="map-outline"
          title="Map"
          label="Map of the site"
          onPress={() => showOnMap(place)}
        />
      )}
    </Row>
  );
}
