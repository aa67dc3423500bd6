import AdminsIcon from '@mui/icons-material/AdminPanelSettingsOutlined';
import ApplicantsIcon from '@mui/icons-material/AddBusinessOutlined';
import SuspendedIcon from '@mui/icons-material/BlockOutlined';
import PatternsIcon from '@mui/icons-material/QueryStatsOutlined';
import LicencesIcon from '@mui/icons-material/VerifiedOutlined';
import SchedulesIcon from '@mui/icons-material/CalendarMonthOutlined';
import DeletionsIcon from '@mui/icons-material/DeleteOutlined';
import MissedIcon from '@mui/icons-material/EventBusyOutlined';
import AuditIcon from '@mui/icons-material/HistoryOutlined';
import CouponsIcon from '@mui/icons-material/LocalOfferOutlined';
import OrdersIcon from '@mui/icons-material/LocalShippingOutlined';
import LocksIcon from '@mui/icons-material/LockOutlined';
import ProblemsIcon from '@mui/icons-material/OutlinedFlag';
import StatementsIcon from '@mui/icons-material/ReceiptLongOutlined';
import SettingsIcon from '@mui/icons-material/SettingsOutlined';
import ReviewsIcon from '@mui/icons-material/StarOutlineRounded';
import SuppliersIcon from '@mui/icons-material/StorefrontOutlined';
import { QueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Admin, Resource } from 'react-admin';
import { Route } from 'react-router';
import { Attention } from './Attention';
import { CouponCreate, CouponEdit } from './coupons/CouponForm';
import { CouponList } from './coupons/CouponList';
import { SuspendedList } from './customers/Suspensions';
import { DeletionList } from './deletions/DeletionList';
import { DeletionShow } from './deletions/DeletionShow';
import { NoSuchPage } from './NoSuchPage';
import { AdminList } from './operator/AdminList';
import { AuditList } from './operator/AuditList';
import { SettingsEdit } from './operator/SettingsEdit';
import { LockList } from './orders/LockList';
import { OrderList } from './orders/OrderList';
import { OrderShow } from './orders/OrderShow';
import { ProblemList } from './problems/ProblemList';
import { ProblemShow } from './problems/ProblemShow';
import { PatternList } from './reviews/PatternList';
import { ReviewList } from './reviews/ReviewList';
import { MissedDayList, ScheduleList } from './schedules/ScheduleList';
import { authProvider } from './server/auth-provider';
import { dataProvider } from './server/data-provider';
import { SignIn } from './SignIn';
import { StatementList } from './statements/StatementList';
import { ApplicantList } from './suppliers/ApplicantList';
import { LicenceList } from './suppliers/LicenceList';
import { DraftEdit, SupplierCreate } from './suppliers/SupplierForms';
import { SupplierList } from './suppliers/SupplierList';
import { SupplierShow } from './suppliers/SupplierShow';
import { theme } from './theme';
import { wording } from './wording';

const queryClient = new QueryClient({
  defaultOptions: {
    // A refusal or a lost connection should show at once, not after more tries or a silent wait.
    queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

export function BackOffice(): ReactElement {
  return (
    <Admin
      disableTelemetry
      requireAuth
      title="Back office"
      authProvider={authProvider}
      dataProvider={dataProvider}
      queryClient={queryClient}
      i18nProvider={wording}
      loginPage={SignIn}
      dashboard={Attention}
      catchAll={NoSuchPage}
      theme={theme}
      darkTheme={null}
    >
      <Resource
        name="suppliers"
        icon={SuppliersIcon}
        list={SupplierList}
        show={SupplierShow}
        create={SupplierCreate}
        edit={DraftEdit}
      />
      <Resource
        name="applicants"
        icon={ApplicantsIcon}
        list={ApplicantList}
        options={{ label: 'Requests to sell' }}
      />
      <Resource
        name="licences"
        icon={LicencesIcon}
        list={LicenceList}
        options={{ label: 'Licence checks' }}
      />
      <Resource
        name="patterns"
        icon={PatternsIcon}
        list={PatternList}
        options={{ label: 'Rating patterns' }}
      />
      <Resource
        name="suspended"
        icon={SuspendedIcon}
        list={SuspendedList}
        options={{ label: 'Suspensions' }}
      />
      <Resource
        name="problems"
        icon={ProblemsIcon}
        list={ProblemList}
        show={ProblemShow}
        recordRepresentation={({ order, orderNumber }) => `#${order?.number ?? orderNumber}`}
      />
      <Resource name="reviews" icon={ReviewsIcon} list={ReviewList} />
      <Resource
        name="orders"
        icon={OrdersIcon}
        list={OrderList}
        show={OrderShow}
        recordRepresentation={({ number }) => `#${number}`}
      />
      <Resource name="schedules" icon={SchedulesIcon} list={ScheduleList} />
      <Resource
        name="missed-days"
        icon={MissedIcon}
        list={MissedDayList}
        options={{ label: 'Missed days' }}
      />
      <Resource
        name="locks"
        icon={LocksIcon}
        list={LockList}
        options={{ label: 'Locks by driver' }}
      />
      <Resource
        name="coupons"
        icon={CouponsIcon}
        list={CouponList}
        edit={CouponEdit}
        recordRepresentation="code"
      >
        {/* Codes are in capitals, so only a path that heeds case leaves every code its own page. */}
        <Route path="create" caseSensitive element={<CouponCreate />} />
      </Resource>
      <Resource
        name="deletions"
        icon={DeletionsIcon}
        list={DeletionList}
        show={DeletionShow}
        recordRepresentation="receipt"
      />
      <Resource name="statements" icon={StatementsIcon} list={StatementList} />
      <Resource name="admins" icon={AdminsIcon} list={AdminList} />
      <Resource name="audit" icon={AuditIcon} list={AuditList} options={{ label: 'Audit log' }} />
      <Resource name="settings" icon={SettingsIcon} list={SettingsEdit} />
    </Admin>
  );
}
