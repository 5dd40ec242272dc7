import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeDialog } from 'components/common/date-time-dialog';
import { Row } from 'components/common/row';
import { Section } from 'components/common/section';
import { Stack } from 'components/common/stack';
import { Text } from 'components/common/text';
import { TextField } from 'components/common/text-field';
import { parseDate, parseTime } from 'helpers/find-editor/parse-date-time';

const PICKED_FIELDS = {
  date: { icon: 'calendar-outline', pattern: 'dd.MM.yyyy' },
  time: { icon: 'clock-outline', pattern: 'HH:mm' }
};

/** Returns the Date whose local fields are those of `texts`. A format 1 draft may hold a half-typed date. */
function toPickerDate(texts, nowMs) {
  const { year, month, day, hour = 0, minute = 0 } = { ...parseDate(texts.date).value, ...parseTime(texts.time).value };
  return year ? new Date(year, month - 1, day, hour, minute) : new Date(nowMs);
}

/** When and where a find was made: one line, which unfolds when it is pressed or one of its fields has an error. */
export function OriginFields({ texts, errors, nowMs, onChangeText, onCoordinateBlur }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [pickedField, setPickedField] = useState(null);
  if (!isExpanded && ['date', 'time', 'lat', 'lon'].some(field => errors[field])) {
    setIsExpanded(true);
  }

  function applyPickedDate(date) {
    setPickedField(null);
    onChangeText(pickedField, format(date, PICKED_FIELDS[pickedField].pattern));
  }

  return (
    <Section>
      <Row
        icon="map-clock-outline"
        title={t('editor.origin')}
        subtitle={!isExpanded && `${texts.date}, ${texts.time} · ${texts.lat}, ${texts.lon}`}
        aria-expanded={isExpanded}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          {Object.entries(PICKED_FIELDS).map(([field, { icon }]) => (
            <Row
              key={field}
              icon={icon}
              title={`${t(`editor.fields.${field}`)}: ${texts[field]}`}
              trailingIcon="pencil-outline"
              onPress={() => setPickedField(field)}
            >
              {errors[field] && (
                <Text role="alert" variant="caption" color="danger">
                  {errors[field]}
                </Text>
              )}
            </Row>
          ))}
          <Stack isPadded>
            {['lat', 'lon'].map(field => (
              <TextField
                key={field}
                label={t(`editor.fields.${field}`)}
                value={texts[field]}
                error={errors[field]}
                keyboardType="numbers-and-punctuation"
                autoComplete="off"
                autoCorrect={false}
                onChangeText={text => onChangeText(field, text)}
                onBlur={onCoordinateBlur}
              />
            ))}
          </Stack>
        </>
      )}
      {pickedField && (
        <DateTimeDialog
          title={t(`editor.fields.${pickedField}`)}
          mode={pickedField}
          value={toPickerDate(texts, nowMs)}
          maximumDate={pickedField === 'date' ? new Date(nowMs) : undefined}
          onConfirm={applyPickedDate}
          onDismiss={() => setPickedField(null)}
        />
      )}
    </Section>
  );
}
