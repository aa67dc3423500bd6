import { createTheme } from '@mui/material';
import { defaultLightTheme } from 'react-admin';

export const color = {
  brand: '#1F4F8C',
  brandDark: '#173A68',
  brandTint: '#EAF1FB',
  action: '#FFD700',
  ground: '#F9FAFB',
  muted: '#5B6472',
  outside: '#DADFE7',
};

export const headerGradient = `linear-gradient(135deg, ${color.brand}, ${color.brandDark})`;
const TOUCH = 44;
const heading = { fontWeight: 700, color: color.brand };

export const theme = createTheme({
  ...defaultLightTheme,
  palette: {
    primary: { main: color.brand, dark: color.brandDark },
    secondary: { main: color.brand },
    success: { main: '#047857' },
    warning: { main: '#92400E' },
    error: { main: '#B91C1C' },
    info: { main: color.brand },
    background: { default: color.ground },
    text: { primary: '#1F2937', secondary: color.muted },
  },
  shape: { borderRadius: 12 },
  typography: {
    fontFamily: 'system-ui, sans-serif',
    h5: heading,
    h6: { fontWeight: 700 },
    subtitle1: heading,
    button: { textTransform: 'none', fontWeight: 600 },
  },
  components: {
    ...defaultLightTheme.components,
    MuiTextField: {
      defaultProps: { variant: 'outlined', margin: 'dense', size: 'small', fullWidth: true },
    },
    MuiFormControl: {
      defaultProps: { variant: 'outlined', margin: 'dense', size: 'small', fullWidth: true },
    },
    MuiOutlinedInput: { styleOverrides: { root: { minHeight: TOUCH } } },
    RaFilterForm: { styleOverrides: { root: { '&&': { alignItems: 'center' } } } },
    MuiAppBar: { styleOverrides: { root: { background: headerGradient } } },
    MuiCard: {
      styleOverrides: {
        root: { borderRadius: 16, boxShadow: '0 2px 10px rgba(23, 58, 104, 0.08)' },
      },
    },
    MuiTableCell: {
      styleOverrides: {
        head: { ...heading, whiteSpace: 'nowrap' },
        body: { overflowWrap: 'break-word', maxWidth: 420 },
      },
    },
    MuiMenuItem: { styleOverrides: { root: { '&&': { minHeight: TOUCH } } } },
    MuiIconButton: { styleOverrides: { root: { minWidth: TOUCH, minHeight: TOUCH } } },
    MuiButton: {
      defaultProps: { disableElevation: true },
      styleOverrides: {
        root: {
          minHeight: TOUCH,
          variants: [
            {
              props: { variant: 'contained', color: 'primary' },
              style: { background: color.action, color: color.brandDark },
            },
          ],
        },
      },
    },
  },
});
