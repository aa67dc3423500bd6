import { createTheme } from '@mui/material';
import { defaultLightTheme } from 'react-admin';

export const color = {
  brand: '#1F4F8C',
  brandDark: '#173A68',
  brandTint: '#EAF1FB',
  action: '#FFD700',
  ground: '#F9FAFB',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  muted: '#5B6472',
  outside: '#DADFE7',
};

/** For the parts of a bar, in turn. Neighbours differ in lightness as well as hue. */
// prettier-ignore
export const chartColors = [
  color.brand, '#E0B400', '#047857', '#7FB2E5', color.danger, '#A7AFBC', '#6B3FA0', '#F08A4B',
];

export const headerGradient = `linear-gradient(135deg, ${color.brand}, ${color.brandDark})`;
export const TOUCH = 44;
const formPage = { styleOverrides: { root: { maxWidth: 760, '&& > div': { marginTop: 0 } } } };
/** Grows a line of text to a thumb's size without moving what is around it. */
const roomToTap = { minWidth: TOUCH, paddingBlock: 12, marginBlock: -12 };
const heading = { fontWeight: 700, color: color.brand };

export const theme = createTheme({
  ...defaultLightTheme,
  palette: {
    primary: { main: color.brand, dark: color.brandDark },
    secondary: { main: color.brand },
    success: { main: '#047857' },
    warning: { main: '#92400E' },
    error: { main: color.danger },
    info: { main: color.brand },
    background: { default: color.ground },
    text: { primary: '#1F2937', secondary: color.muted },
  },
  sidebar: { width: 210, closedWidth: 56 },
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
    MuiFormControlLabel: {
      styleOverrides: { root: { minHeight: TOUCH }, label: { paddingBlock: 4 } },
    },
    MuiInputLabel: { styleOverrides: { root: { '&:not(.MuiInputLabel-shrink)': { top: 2 } } } },
    MuiListItemIcon: { styleOverrides: { root: { minWidth: 40 } } },
    MuiPaginationItem: { styleOverrides: { root: { minWidth: TOUCH, height: TOUCH } } },
    MuiTableSortLabel: { styleOverrides: { root: roomToTap } },
    MuiLink: { styleOverrides: { root: { ...roomToTap, display: 'inline-block' } } },
    MuiDialog: {
      styleOverrides: { paper: { '@media (max-width: 599px)': { margin: 8, width: '100%' } } },
    },
    MuiDialogActions: {
      styleOverrides: { root: { position: 'sticky', bottom: 0, zIndex: 1, background: 'white' } },
    },
    MuiAlert: {
      styleOverrides: { root: { '&.MuiAlert-colorWarning': { background: color.warningTint } } },
    },
    RaLayout: {
      styleOverrides: {
        root: {
          minWidth: 0,
          '&& .RaLayout-content': { minWidth: 0, padding: '16px min(24px, 3vw)' },
        },
      },
    },
    RaMenuItemLink: {
      styleOverrides: {
        root: {
          '&&.RaMenuItemLink-active': {
            ...heading,
            background: color.brandTint,
            borderRadius: '0 22px 22px 0',
            '& svg': { color: color.brand },
          },
        },
      },
    },
    // A wide table then scrolls within itself, and not the page.
    RaList: { styleOverrides: { root: { '& .RaList-main': { minWidth: 0 } } } },
    RaCreate: formPage,
    RaEdit: formPage,
    RaShow: {
      styleOverrides: { root: { '&& > div': { marginTop: 0 }, '& .RaShow-card': { minWidth: 0 } } },
    },
    RaToolbar: { styleOverrides: { root: { background: color.brandTint } } },
    RaListToolbar: {
      styleOverrides: {
        root: { '&&': { background: 'none', alignItems: 'center', marginBottom: 8 } },
      },
    },
    RaTopToolbar: {
      styleOverrides: {
        root: {
          '&&': { background: 'none', minHeight: 0, padding: 0, flexShrink: 0, marginLeft: 'auto' },
          flexWrap: 'wrap',
          maxWidth: '100%',
        },
      },
    },
    RaFilterForm: { styleOverrides: { root: { '&&': { alignItems: 'center' } } } },
    MuiAppBar: {
      styleOverrides: {
        root: {
          background: headerGradient,
          '& #react-admin-title, & #react-admin-title span': {
            display: 'block',
            overflow: 'hidden',
            textOverflow: 'ellipsis',
          },
        },
      },
    },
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
