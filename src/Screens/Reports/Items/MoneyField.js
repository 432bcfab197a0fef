import { TextField } from '../../../Components/Form/TextField';

// The field shows its own dollar sign, so a pasted one is dropped.
const removeDollarSign = text => text.replace(/^\$/, '');

export const MoneyField = props => (
  <TextField
    prefix="$"
    autoComplete="off"
    inputMode="decimal"
    formatText={removeDollarSign}
    {...props}
  />
);
