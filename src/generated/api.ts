import { baseApi as api } from "@/lib/http/base_api";
export const addTagTypes = [
  "realtime",
  "accountDeletion",
  "users",
  "addresses",
  "admin",
  "auth",
  "bookings",
  "calls",
  "checkout",
  "orders",
  "couriers",
  "discovery",
  "venues",
  "friends",
  "group_orders",
  "menus",
  "messages",
  "moderation",
  "reports",
  "nearby",
  "notifications",
  "posts",
  "promotions",
  "referrals",
  "refunds",
  "rooms",
  "splits",
  "staff",
  "students",
  "support",
  "system",
  "wallet",
  "media",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      openSocket: build.query<OpenSocketApiResponse, OpenSocketApiArg>({
        query: (queryArg) => ({ url: `/ws`, body: queryArg.clientEvent }),
        providesTags: ["realtime"],
      }),
      deleteAccount: build.mutation<
        DeleteAccountApiResponse,
        DeleteAccountApiArg
      >({
        query: () => ({ url: `/me`, method: "DELETE" }),
        invalidatesTags: ["accountDeletion"],
      }),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["users"],
      }),
      updateAccount: build.mutation<
        UpdateAccountApiResponse,
        UpdateAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["users"],
      }),
      listAddresses: build.query<ListAddressesApiResponse, ListAddressesApiArg>(
        {
          query: () => ({ url: `/addresses` }),
          providesTags: ["addresses"],
        },
      ),
      createAddress: build.mutation<
        CreateAddressApiResponse,
        CreateAddressApiArg
      >({
        query: (queryArg) => ({
          url: `/addresses`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["addresses"],
      }),
      replaceAddress: build.mutation<
        ReplaceAddressApiResponse,
        ReplaceAddressApiArg
      >({
        query: (queryArg) => ({
          url: `/addresses/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["addresses"],
      }),
      deleteAddress: build.mutation<
        DeleteAddressApiResponse,
        DeleteAddressApiArg
      >({
        query: (queryArg) => ({
          url: `/addresses/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["addresses"],
      }),
      getAdminOverview: build.query<
        GetAdminOverviewApiResponse,
        GetAdminOverviewApiArg
      >({
        query: () => ({ url: `/admin/overview` }),
        providesTags: ["admin"],
      }),
      listAdminVenues: build.query<
        ListAdminVenuesApiResponse,
        ListAdminVenuesApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/venues`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            query: queryArg.query,
          },
        }),
        providesTags: ["admin"],
      }),
      listRoleHolders: build.query<
        ListRoleHoldersApiResponse,
        ListRoleHoldersApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/users`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            query: queryArg.query,
          },
        }),
        providesTags: ["admin"],
      }),
      listVenueStaff: build.query<
        ListVenueStaffApiResponse,
        ListVenueStaffApiArg
      >({
        query: (queryArg) => ({
          url: `/venues/${encodeURIComponent(String(queryArg.id))}/staff`,
        }),
        providesTags: ["admin"],
      }),
      addVenueStaff: build.mutation<
        AddVenueStaffApiResponse,
        AddVenueStaffApiArg
      >({
        query: (queryArg) => ({
          url: `/venues/${encodeURIComponent(String(queryArg.id))}/staff/${encodeURIComponent(String(queryArg.userId))}`,
          method: "PUT",
        }),
        invalidatesTags: ["admin"],
      }),
      removeVenueStaff: build.mutation<
        RemoveVenueStaffApiResponse,
        RemoveVenueStaffApiArg
      >({
        query: (queryArg) => ({
          url: `/venues/${encodeURIComponent(String(queryArg.id))}/staff/${encodeURIComponent(String(queryArg.userId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["admin"],
      }),
      exportVenueSales: build.query<
        ExportVenueSalesApiResponse,
        ExportVenueSalesApiArg
      >({
        query: (queryArg) => ({
          url: `/exports/venue-sales`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["admin"],
      }),
      exportCourierCash: build.query<
        ExportCourierCashApiResponse,
        ExportCourierCashApiArg
      >({
        query: (queryArg) => ({
          url: `/exports/courier-cash`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["admin"],
      }),
      createSession: build.mutation<
        CreateSessionApiResponse,
        CreateSessionApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/google`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["auth"],
      }),
      deleteSession: build.mutation<
        DeleteSessionApiResponse,
        DeleteSessionApiArg
      >({
        query: () => ({ url: `/auth/session`, method: "DELETE" }),
        invalidatesTags: ["auth"],
      }),
      listBookingSlots: build.query<
        ListBookingSlotsApiResponse,
        ListBookingSlotsApiArg
      >({
        query: (queryArg) => ({
          url: `/venues/${encodeURIComponent(String(queryArg.id))}/booking-slots`,
          params: {
            date: queryArg.date,
            partySize: queryArg.partySize,
          },
        }),
        providesTags: ["bookings"],
      }),
      createBooking: build.mutation<
        CreateBookingApiResponse,
        CreateBookingApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "idempotency-key": queryArg["idempotency-key"],
          },
        }),
        invalidatesTags: ["bookings"],
      }),
      listBookings: build.query<ListBookingsApiResponse, ListBookingsApiArg>({
        query: (queryArg) => ({
          url: `/bookings`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["bookings"],
      }),
      listVenueBookings: build.query<
        ListVenueBookingsApiResponse,
        ListVenueBookingsApiArg
      >({
        query: (queryArg) => ({
          url: `/venues/${encodeURIComponent(String(queryArg.id))}/bookings`,
          params: {
            date: queryArg.date,
          },
        }),
        providesTags: ["bookings"],
      }),
      getBooking: build.query<GetBookingApiResponse, GetBookingApiArg>({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["bookings"],
      }),
      cancelBooking: build.mutation<
        CancelBookingApiResponse,
        CancelBookingApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["bookings"],
      }),
      changeBookingStatus: build.mutation<
        ChangeBookingStatusApiResponse,
        ChangeBookingStatusApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/status`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["bookings"],
      }),
      inviteGuests: build.mutation<InviteGuestsApiResponse, InviteGuestsApiArg>(
        {
          query: (queryArg) => ({
            url: `/bookings/${encodeURIComponent(String(queryArg.id))}/guests`,
            method: "POST",
            body: queryArg.body,
          }),
          invalidatesTags: ["bookings"],
        },
      ),
      replyToInvitation: build.mutation<
        ReplyToInvitationApiResponse,
        ReplyToInvitationApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/reply`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["bookings"],
      }),
      startCall: build.mutation<StartCallApiResponse, StartCallApiArg>({
        query: (queryArg) => ({
          url: `/calls`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["calls"],
      }),
      findIncomingCall: build.query<
        FindIncomingCallApiResponse,
        FindIncomingCallApiArg
      >({
        query: () => ({ url: `/calls/incoming` }),
        providesTags: ["calls"],
      }),
      acceptCall: build.mutation<AcceptCallApiResponse, AcceptCallApiArg>({
        query: (queryArg) => ({
          url: `/calls/${encodeURIComponent(String(queryArg.id))}/accept`,
          method: "POST",
        }),
        invalidatesTags: ["calls"],
      }),
      endCall: build.mutation<EndCallApiResponse, EndCallApiArg>({
        query: (queryArg) => ({
          url: `/calls/${encodeURIComponent(String(queryArg.id))}/end`,
          method: "POST",
        }),
        invalidatesTags: ["calls"],
      }),
      keepCallAlive: build.mutation<
        KeepCallAliveApiResponse,
        KeepCallAliveApiArg
      >({
        query: (queryArg) => ({
          url: `/calls/${encodeURIComponent(String(queryArg.id))}/keep-alive`,
          method: "POST",
        }),
        invalidatesTags: ["calls"],
      }),
      listOrderSlots: build.query<
        ListOrderSlotsApiResponse,
        ListOrderSlotsApiArg
      >({
        query: (queryArg) => ({
          url: `/venues/${encodeURIComponent(String(queryArg.id))}/order-slots`,
        }),
        providesTags: ["checkout"],
      }),
      quoteOrder: build.query<QuoteOrderApiResponse, QuoteOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/quote`,
          method: "POST",
          body: queryArg.body,
        }),
        providesTags: ["checkout"],
      }),
      createOrder: build.mutation<CreateOrderApiResponse, CreateOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "idempotency-key": queryArg["idempotency-key"],
          },
        }),
        invalidatesTags: ["checkout"],
      }),
      listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
        query: (queryArg) => ({
          url: `/orders`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            isUnfinishedOnly: queryArg.isUnfinishedOnly,
          },
        }),
        providesTags: ["orders"],
      }),
      payShare: build.mutation<PayShareApiResponse, PayShareApiArg>({
        query: (queryArg) => ({
          url: `/splits/${encodeURIComponent(String(queryArg.id))}/pay`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "idempotency-key": queryArg["idempotency-key"],
          },
        }),
        invalidatesTags: ["checkout"],
      }),
      confirmPayment: build.query<
        ConfirmPaymentApiResponse,
        ConfirmPaymentApiArg
      >({
        query: (queryArg) => ({
          url: `/payments/${encodeURIComponent(String(queryArg.id))}/confirm`,
          method: "POST",
        }),
        providesTags: ["checkout"],
      }),
      cancelPayment: build.mutation<
        CancelPaymentApiResponse,
        CancelPaymentApiArg
      >({
        query: (queryArg) => ({
          url: `/payments/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["checkout"],
      }),
      getCheckoutAttempt: build.query<
        GetCheckoutAttemptApiResponse,
        GetCheckoutAttemptApiArg
      >({
        query: (queryArg) => ({
          url: `/checkout-attempts/${encodeURIComponent(String(queryArg.idempotencyKey))}`,
        }),
        providesTags: ["checkout"],
      }),
      returnFromApproval: build.query<
        ReturnFromApprovalApiResponse,
        ReturnFromApprovalApiArg
      >({
        query: (queryArg) => ({
          url: `/payments/${encodeURIComponent(String(queryArg.id))}/return`,
          params: {
            returnTo: queryArg.returnTo,
            isCancelled: queryArg.isCancelled,
          },
        }),
        providesTags: ["checkout"],
      }),
      setCourierStatus: build.mutation<
        SetCourierStatusApiResponse,
        SetCourierStatusApiArg
      >({
        query: (queryArg) => ({
          url: `/me/courier-status`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["couriers"],
      }),
      reportCourierPosition: build.mutation<
        ReportCourierPositionApiResponse,
        ReportCourierPositionApiArg
      >({
        query: (queryArg) => ({
          url: `/me/courier-position`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["couriers"],
      }),
      getCourierJobs: build.query<
        GetCourierJobsApiResponse,
        GetCourierJobsApiArg
      >({
        query: () => ({ url: `/me/courier-jobs` }),
        providesTags: ["couriers"],
      }),
      assignOrder: build.mutation<AssignOrderApiResponse, AssignOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.id))}/assign`,
          method: "POST",
        }),
        invalidatesTags: ["couriers"],
      }),
      releaseOrder: build.mutation<ReleaseOrderApiResponse, ReleaseOrderApiArg>(
        {
          query: (queryArg) => ({
            url: `/orders/${encodeURIComponent(String(queryArg.id))}/release`,
            method: "POST",
          }),
          invalidatesTags: ["couriers"],
        },
      ),
      listVenues: build.query<ListVenuesApiResponse, ListVenuesApiArg>({
        query: (queryArg) => ({
          url: `/venues`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
            type: queryArg["type"],
            cuisine: queryArg.cuisine,
            query: queryArg.query,
            sort: queryArg.sort,
            isOpenOnly: queryArg.isOpenOnly,
            isFavoriteOnly: queryArg.isFavoriteOnly,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["discovery"],
      }),
      createVenue: build.mutation<CreateVenueApiResponse, CreateVenueApiArg>({
        query: (queryArg) => ({
          url: `/venues`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["venues"],
      }),
      searchDishes: build.query<SearchDishesApiResponse, SearchDishesApiArg>({
        query: (queryArg) => ({
          url: `/dishes`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
            query: queryArg.query,
            isOpenOnly: queryArg.isOpenOnly,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["discovery"],
      }),
      listCuisines: build.query<ListCuisinesApiResponse, ListCuisinesApiArg>({
        query: (queryArg) => ({
          url: `/cuisines`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
            type: queryArg["type"],
          },
        }),
        providesTags: ["discovery"],
      }),
      listAreas: build.query<ListAreasApiResponse, ListAreasApiArg>({
        query: () => ({ url: `/areas` }),
        providesTags: ["discovery"],
      }),
      listFriends: build.query<ListFriendsApiResponse, ListFriendsApiArg>({
        query: (queryArg) => ({
          url: `/friends`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            query: queryArg.query,
          },
        }),
        providesTags: ["friends"],
      }),
      removeFriend: build.mutation<RemoveFriendApiResponse, RemoveFriendApiArg>(
        {
          query: (queryArg) => ({
            url: `/friends/${encodeURIComponent(String(queryArg.userId))}`,
            method: "DELETE",
          }),
          invalidatesTags: ["friends"],
        },
      ),
      listFriendRequests: build.query<
        ListFriendRequestsApiResponse,
        ListFriendRequestsApiArg
      >({
        query: (queryArg) => ({
          url: `/friend-requests`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            direction: queryArg.direction,
          },
        }),
        providesTags: ["friends"],
      }),
      sendFriendRequest: build.mutation<
        SendFriendRequestApiResponse,
        SendFriendRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/friend-requests`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["friends"],
      }),
      acceptFriendRequest: build.mutation<
        AcceptFriendRequestApiResponse,
        AcceptFriendRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/friend-requests/${encodeURIComponent(String(queryArg.userId))}/accept`,
          method: "POST",
        }),
        invalidatesTags: ["friends"],
      }),
      deleteFriendRequest: build.mutation<
        DeleteFriendRequestApiResponse,
        DeleteFriendRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/friend-requests/${encodeURIComponent(String(queryArg.userId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["friends"],
      }),
      listBlockedUsers: build.query<
        ListBlockedUsersApiResponse,
        ListBlockedUsersApiArg
      >({
        query: (queryArg) => ({
          url: `/blocks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["friends"],
      }),
      blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
        query: (queryArg) => ({
          url: `/blocks/${encodeURIComponent(String(queryArg.userId))}`,
          method: "PUT",
        }),
        invalidatesTags: ["friends"],
      }),
      unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
        query: (queryArg) => ({
          url: `/blocks/${encodeURIComponent(String(queryArg.userId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["friends"],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["friends"],
      }),
      searchPeople: build.query<SearchPeopleApiResponse, SearchPeopleApiArg>({
        query: (queryArg) => ({
          url: `/users/search`,
          params: {
            query: queryArg.query,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["friends"],
      }),
      listFriendSuggestions: build.query<
        ListFriendSuggestionsApiResponse,
        ListFriendSuggestionsApiArg
      >({
        query: () => ({ url: `/friend-suggestions` }),
        providesTags: ["friends"],
      }),
      createGroupOrder: build.mutation<
        CreateGroupOrderApiResponse,
        CreateGroupOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/group-orders`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["group_orders"],
      }),
      listActiveGroupOrders: build.query<
        ListActiveGroupOrdersApiResponse,
        ListActiveGroupOrdersApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${encodeURIComponent(String(queryArg.id))}/group-orders`,
        }),
        providesTags: ["group_orders"],
      }),
      getGroupOrder: build.query<GetGroupOrderApiResponse, GetGroupOrderApiArg>(
        {
          query: (queryArg) => ({
            url: `/group-orders/${encodeURIComponent(String(queryArg.id))}`,
          }),
          providesTags: ["group_orders"],
        },
      ),
      changeGroupOrderLine: build.mutation<
        ChangeGroupOrderLineApiResponse,
        ChangeGroupOrderLineApiArg
      >({
        query: (queryArg) => ({
          url: `/group-orders/${encodeURIComponent(String(queryArg.id))}/lines`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["group_orders"],
      }),
      setGroupOrderReadiness: build.mutation<
        SetGroupOrderReadinessApiResponse,
        SetGroupOrderReadinessApiArg
      >({
        query: (queryArg) => ({
          url: `/group-orders/${encodeURIComponent(String(queryArg.id))}/readiness`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["group_orders"],
      }),
      removeGroupOrderMember: build.mutation<
        RemoveGroupOrderMemberApiResponse,
        RemoveGroupOrderMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/group-orders/${encodeURIComponent(String(queryArg.id))}/members/${encodeURIComponent(String(queryArg.userId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["group_orders"],
      }),
      setGroupOrderStatus: build.mutation<
        SetGroupOrderStatusApiResponse,
        SetGroupOrderStatusApiArg
      >({
        query: (queryArg) => ({
          url: `/group-orders/${encodeURIComponent(String(queryArg.id))}/status`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["group_orders"],
      }),
      importMenu: build.mutation<ImportMenuApiResponse, ImportMenuApiArg>({
        query: (queryArg) => ({
          url: `/venues/${encodeURIComponent(String(queryArg.id))}/menu-imports`,
          method: "POST",
          body: queryArg.body,
          params: {
            dryRun: queryArg.dryRun,
          },
        }),
        invalidatesTags: ["menus"],
      }),
      exportMenu: build.query<ExportMenuApiResponse, ExportMenuApiArg>({
        query: (queryArg) => ({
          url: `/venues/${encodeURIComponent(String(queryArg.id))}/menu-export`,
        }),
        providesTags: ["menus"],
      }),
      getMenuTemplate: build.query<
        GetMenuTemplateApiResponse,
        GetMenuTemplateApiArg
      >({
        query: () => ({ url: `/menu-template` }),
        providesTags: ["menus"],
      }),
      getMenu: build.query<GetMenuApiResponse, GetMenuApiArg>({
        query: (queryArg) => ({
          url: `/venues/${encodeURIComponent(String(queryArg.id))}/menu`,
        }),
        providesTags: ["menus"],
      }),
      createMenuItem: build.mutation<
        CreateMenuItemApiResponse,
        CreateMenuItemApiArg
      >({
        query: (queryArg) => ({
          url: `/venues/${encodeURIComponent(String(queryArg.id))}/menu-items`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["menus"],
      }),
      getMenuItem: build.query<GetMenuItemApiResponse, GetMenuItemApiArg>({
        query: (queryArg) => ({
          url: `/menu-items/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["menus"],
      }),
      updateMenuItem: build.mutation<
        UpdateMenuItemApiResponse,
        UpdateMenuItemApiArg
      >({
        query: (queryArg) => ({
          url: `/menu-items/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["menus"],
      }),
      archiveMenuItem: build.mutation<
        ArchiveMenuItemApiResponse,
        ArchiveMenuItemApiArg
      >({
        query: (queryArg) => ({
          url: `/menu-items/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["menus"],
      }),
      moveMenuEntry: build.mutation<
        MoveMenuEntryApiResponse,
        MoveMenuEntryApiArg
      >({
        query: (queryArg) => ({
          url: `/venues/${encodeURIComponent(String(queryArg.id))}/menu-moves`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["menus"],
      }),
      renameCategory: build.mutation<
        RenameCategoryApiResponse,
        RenameCategoryApiArg
      >({
        query: (queryArg) => ({
          url: `/venues/${encodeURIComponent(String(queryArg.id))}/menu-categories`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["menus"],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: (queryArg) => ({
          url: `/rooms/${encodeURIComponent(String(queryArg.id))}/messages`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            afterSequence: queryArg.afterSequence,
          },
        }),
        providesTags: ["messages"],
      }),
      sendMessage: build.mutation<SendMessageApiResponse, SendMessageApiArg>({
        query: (queryArg) => ({
          url: `/rooms/${encodeURIComponent(String(queryArg.id))}/messages`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["messages"],
      }),
      markRoomRead: build.mutation<MarkRoomReadApiResponse, MarkRoomReadApiArg>(
        {
          query: (queryArg) => ({
            url: `/rooms/${encodeURIComponent(String(queryArg.id))}/read`,
            method: "POST",
            body: queryArg.body,
          }),
          invalidatesTags: ["messages"],
        },
      ),
      searchAccounts: build.query<
        SearchAccountsApiResponse,
        SearchAccountsApiArg
      >({
        query: (queryArg) => ({
          url: `/accounts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            query: queryArg.query,
          },
        }),
        providesTags: ["moderation"],
      }),
      getAccountDetail: build.query<
        GetAccountDetailApiResponse,
        GetAccountDetailApiArg
      >({
        query: (queryArg) => ({
          url: `/accounts/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["moderation"],
      }),
      suspendAccount: build.mutation<
        SuspendAccountApiResponse,
        SuspendAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/accounts/${encodeURIComponent(String(queryArg.id))}/suspend`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["moderation"],
      }),
      reinstateAccount: build.mutation<
        ReinstateAccountApiResponse,
        ReinstateAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/accounts/${encodeURIComponent(String(queryArg.id))}/reinstate`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["moderation"],
      }),
      searchOrders: build.query<SearchOrdersApiResponse, SearchOrdersApiArg>({
        query: (queryArg) => ({
          url: `/orders/search`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            query: queryArg.query,
            userId: queryArg.userId,
          },
        }),
        providesTags: ["moderation"],
      }),
      listAuditRecords: build.query<
        ListAuditRecordsApiResponse,
        ListAuditRecordsApiArg
      >({
        query: (queryArg) => ({
          url: `/audit-records`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            userId: queryArg.userId,
            orderId: queryArg.orderId,
          },
        }),
        providesTags: ["moderation"],
      }),
      countAgentQueues: build.query<
        CountAgentQueuesApiResponse,
        CountAgentQueuesApiArg
      >({
        query: () => ({ url: `/agent/queues` }),
        providesTags: ["moderation"],
      }),
      listOpenReports: build.query<
        ListOpenReportsApiResponse,
        ListOpenReportsApiArg
      >({
        query: (queryArg) => ({
          url: `/reports`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["moderation"],
      }),
      createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>(
        {
          query: (queryArg) => ({
            url: `/reports`,
            method: "POST",
            body: queryArg.body,
          }),
          invalidatesTags: ["reports"],
        },
      ),
      decideReport: build.mutation<DecideReportApiResponse, DecideReportApiArg>(
        {
          query: (queryArg) => ({
            url: `/reports/${encodeURIComponent(String(queryArg.id))}/status`,
            method: "POST",
            body: queryArg.body,
          }),
          invalidatesTags: ["moderation"],
        },
      ),
      updateLocation: build.mutation<
        UpdateLocationApiResponse,
        UpdateLocationApiArg
      >({
        query: (queryArg) => ({
          url: `/me/location`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["nearby"],
      }),
      listNearbyUsers: build.query<
        ListNearbyUsersApiResponse,
        ListNearbyUsersApiArg
      >({
        query: (queryArg) => ({
          url: `/users/nearby`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["nearby"],
      }),
      registerDevice: build.mutation<
        RegisterDeviceApiResponse,
        RegisterDeviceApiArg
      >({
        query: (queryArg) => ({
          url: `/devices`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["notifications"],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["notifications"],
      }),
      countUnreadNotifications: build.query<
        CountUnreadNotificationsApiResponse,
        CountUnreadNotificationsApiArg
      >({
        query: () => ({ url: `/notifications/unread-count` }),
        providesTags: ["notifications"],
      }),
      markNotificationsRead: build.mutation<
        MarkNotificationsReadApiResponse,
        MarkNotificationsReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/read`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["notifications"],
      }),
      listVenueOrders: build.query<
        ListVenueOrdersApiResponse,
        ListVenueOrdersApiArg
      >({
        query: (queryArg) => ({
          url: `/venues/${encodeURIComponent(String(queryArg.id))}/orders`,
        }),
        providesTags: ["orders"],
      }),
      getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["orders"],
      }),
      changeOrderStatus: build.mutation<
        ChangeOrderStatusApiResponse,
        ChangeOrderStatusApiArg
      >({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.id))}/status`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["orders"],
      }),
      cancelOrder: build.mutation<CancelOrderApiResponse, CancelOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["orders"],
      }),
      rateOrder: build.mutation<RateOrderApiResponse, RateOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.id))}/rating`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["orders"],
      }),
      createPost: build.mutation<CreatePostApiResponse, CreatePostApiArg>({
        query: (queryArg) => ({
          url: `/posts`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["posts"],
      }),
      getPost: build.query<GetPostApiResponse, GetPostApiArg>({
        query: (queryArg) => ({
          url: `/posts/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["posts"],
      }),
      deletePost: build.mutation<DeletePostApiResponse, DeletePostApiArg>({
        query: (queryArg) => ({
          url: `/posts/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["posts"],
      }),
      getDishOffer: build.query<GetDishOfferApiResponse, GetDishOfferApiArg>({
        query: (queryArg) => ({
          url: `/posts/${encodeURIComponent(String(queryArg.id))}/dishes`,
        }),
        providesTags: ["posts"],
      }),
      listGalleryPosts: build.query<
        ListGalleryPostsApiResponse,
        ListGalleryPostsApiArg
      >({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/posts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["posts"],
      }),
      listFriendPicks: build.query<
        ListFriendPicksApiResponse,
        ListFriendPicksApiArg
      >({
        query: (queryArg) => ({
          url: `/friend-picks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            lat: queryArg.lat,
            lng: queryArg.lng,
            venueId: queryArg.venueId,
          },
        }),
        providesTags: ["posts"],
      }),
      listStories: build.query<ListStoriesApiResponse, ListStoriesApiArg>({
        query: (queryArg) => ({
          url: `/stories`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            userId: queryArg.userId,
          },
        }),
        providesTags: ["posts"],
      }),
      listStoryAuthors: build.query<
        ListStoryAuthorsApiResponse,
        ListStoryAuthorsApiArg
      >({
        query: () => ({ url: `/story-authors` }),
        providesTags: ["posts"],
      }),
      recordStoryView: build.mutation<
        RecordStoryViewApiResponse,
        RecordStoryViewApiArg
      >({
        query: (queryArg) => ({
          url: `/stories/${encodeURIComponent(String(queryArg.id))}/views`,
          method: "POST",
        }),
        invalidatesTags: ["posts"],
      }),
      listStoryViews: build.query<
        ListStoryViewsApiResponse,
        ListStoryViewsApiArg
      >({
        query: (queryArg) => ({
          url: `/stories/${encodeURIComponent(String(queryArg.id))}/views`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["posts"],
      }),
      listPromotions: build.query<
        ListPromotionsApiResponse,
        ListPromotionsApiArg
      >({
        query: (queryArg) => ({
          url: `/promotions`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ["promotions"],
      }),
      createPromotion: build.mutation<
        CreatePromotionApiResponse,
        CreatePromotionApiArg
      >({
        query: (queryArg) => ({
          url: `/promotions`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["promotions"],
      }),
      listNextLevelPromotions: build.query<
        ListNextLevelPromotionsApiResponse,
        ListNextLevelPromotionsApiArg
      >({
        query: () => ({ url: `/promotions/next-level` }),
        providesTags: ["promotions"],
      }),
      listAllPromotions: build.query<
        ListAllPromotionsApiResponse,
        ListAllPromotionsApiArg
      >({
        query: (queryArg) => ({
          url: `/promotions/all`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["promotions"],
      }),
      getPromotion: build.query<GetPromotionApiResponse, GetPromotionApiArg>({
        query: (queryArg) => ({
          url: `/promotions/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["promotions"],
      }),
      updatePromotion: build.mutation<
        UpdatePromotionApiResponse,
        UpdatePromotionApiArg
      >({
        query: (queryArg) => ({
          url: `/promotions/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["promotions"],
      }),
      createReferral: build.mutation<
        CreateReferralApiResponse,
        CreateReferralApiArg
      >({
        query: (queryArg) => ({
          url: `/referrals`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["referrals"],
      }),
      listOrderPayments: build.query<
        ListOrderPaymentsApiResponse,
        ListOrderPaymentsApiArg
      >({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.id))}/payments`,
        }),
        providesTags: ["refunds"],
      }),
      createRefund: build.mutation<CreateRefundApiResponse, CreateRefundApiArg>(
        {
          query: (queryArg) => ({
            url: `/orders/${encodeURIComponent(String(queryArg.id))}/refunds`,
            method: "POST",
            body: queryArg.body,
            headers: {
              "idempotency-key": queryArg["idempotency-key"],
            },
          }),
          invalidatesTags: ["refunds"],
        },
      ),
      listFailingRefunds: build.query<
        ListFailingRefundsApiResponse,
        ListFailingRefundsApiArg
      >({
        query: (queryArg) => ({
          url: `/refunds/failing`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["refunds"],
      }),
      settleRefund: build.mutation<SettleRefundApiResponse, SettleRefundApiArg>(
        {
          query: (queryArg) => ({
            url: `/refunds/${encodeURIComponent(String(queryArg.id))}/settle`,
            method: "POST",
          }),
          invalidatesTags: ["refunds"],
        },
      ),
      listRooms: build.query<ListRoomsApiResponse, ListRoomsApiArg>({
        query: (queryArg) => ({
          url: `/rooms`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["rooms"],
      }),
      openRoom: build.mutation<OpenRoomApiResponse, OpenRoomApiArg>({
        query: (queryArg) => ({
          url: `/rooms`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["rooms"],
      }),
      countUnreadMessages: build.query<
        CountUnreadMessagesApiResponse,
        CountUnreadMessagesApiArg
      >({
        query: () => ({ url: `/rooms/unread-count` }),
        providesTags: ["rooms"],
      }),
      getRoom: build.query<GetRoomApiResponse, GetRoomApiArg>({
        query: (queryArg) => ({
          url: `/rooms/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["rooms"],
      }),
      renameGroup: build.mutation<RenameGroupApiResponse, RenameGroupApiArg>({
        query: (queryArg) => ({
          url: `/rooms/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["rooms"],
      }),
      addGroupMembers: build.mutation<
        AddGroupMembersApiResponse,
        AddGroupMembersApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${encodeURIComponent(String(queryArg.id))}/members`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["rooms"],
      }),
      leaveGroup: build.mutation<LeaveGroupApiResponse, LeaveGroupApiArg>({
        query: (queryArg) => ({
          url: `/rooms/${encodeURIComponent(String(queryArg.id))}/leave`,
          method: "POST",
        }),
        invalidatesTags: ["rooms"],
      }),
      declineShare: build.mutation<DeclineShareApiResponse, DeclineShareApiArg>(
        {
          query: (queryArg) => ({
            url: `/splits/${encodeURIComponent(String(queryArg.id))}/decline`,
            method: "POST",
          }),
          invalidatesTags: ["splits"],
        },
      ),
      listStaffVenues: build.query<
        ListStaffVenuesApiResponse,
        ListStaffVenuesApiArg
      >({
        query: () => ({ url: `/me/venues` }),
        providesTags: ["staff"],
      }),
      scanStudentCard: build.mutation<
        ScanStudentCardApiResponse,
        ScanStudentCardApiArg
      >({
        query: (queryArg) => ({
          url: `/student-claims/scan`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["students"],
      }),
      submitStudentClaim: build.mutation<
        SubmitStudentClaimApiResponse,
        SubmitStudentClaimApiArg
      >({
        query: (queryArg) => ({
          url: `/student-claims`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["students"],
      }),
      listPendingClaims: build.query<
        ListPendingClaimsApiResponse,
        ListPendingClaimsApiArg
      >({
        query: (queryArg) => ({
          url: `/student-claims`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["students"],
      }),
      getStudentVerification: build.query<
        GetStudentVerificationApiResponse,
        GetStudentVerificationApiArg
      >({
        query: () => ({ url: `/me/student-verification` }),
        providesTags: ["students"],
      }),
      decideStudentClaim: build.mutation<
        DecideStudentClaimApiResponse,
        DecideStudentClaimApiArg
      >({
        query: (queryArg) => ({
          url: `/student-claims/${encodeURIComponent(String(queryArg.id))}/status`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["students"],
      }),
      requestSupport: build.mutation<
        RequestSupportApiResponse,
        RequestSupportApiArg
      >({
        query: (queryArg) => ({
          url: `/support-tickets`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["support"],
      }),
      listTickets: build.query<ListTicketsApiResponse, ListTicketsApiArg>({
        query: (queryArg) => ({
          url: `/support-tickets`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            queue: queryArg.queue,
          },
        }),
        providesTags: ["support"],
      }),
      countTickets: build.query<CountTicketsApiResponse, CountTicketsApiArg>({
        query: () => ({ url: `/support-tickets/counts` }),
        providesTags: ["support"],
      }),
      getTicket: build.query<GetTicketApiResponse, GetTicketApiArg>({
        query: (queryArg) => ({
          url: `/support-tickets/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["support"],
      }),
      assignTicket: build.mutation<AssignTicketApiResponse, AssignTicketApiArg>(
        {
          query: (queryArg) => ({
            url: `/support-tickets/${encodeURIComponent(String(queryArg.id))}/assign`,
            method: "POST",
          }),
          invalidatesTags: ["support"],
        },
      ),
      closeTicket: build.mutation<CloseTicketApiResponse, CloseTicketApiArg>({
        query: (queryArg) => ({
          url: `/support-tickets/${encodeURIComponent(String(queryArg.id))}/close`,
          method: "POST",
        }),
        invalidatesTags: ["support"],
      }),
      reopenTicket: build.mutation<ReopenTicketApiResponse, ReopenTicketApiArg>(
        {
          query: (queryArg) => ({
            url: `/support-tickets/${encodeURIComponent(String(queryArg.id))}/reopen`,
            method: "POST",
          }),
          invalidatesTags: ["support"],
        },
      ),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["system"],
      }),
      getConfig: build.query<GetConfigApiResponse, GetConfigApiArg>({
        query: () => ({ url: `/config` }),
        providesTags: ["system"],
      }),
      setUserRoles: build.mutation<SetUserRolesApiResponse, SetUserRolesApiArg>(
        {
          query: (queryArg) => ({
            url: `/users/${encodeURIComponent(String(queryArg.id))}/roles`,
            method: "PUT",
            body: queryArg.body,
          }),
          invalidatesTags: ["users"],
        },
      ),
      getVenue: build.query<GetVenueApiResponse, GetVenueApiArg>({
        query: (queryArg) => ({
          url: `/venues/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["venues"],
      }),
      updateVenue: build.mutation<UpdateVenueApiResponse, UpdateVenueApiArg>({
        query: (queryArg) => ({
          url: `/venues/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["venues"],
      }),
      addFavorite: build.mutation<AddFavoriteApiResponse, AddFavoriteApiArg>({
        query: (queryArg) => ({
          url: `/venues/${encodeURIComponent(String(queryArg.id))}/favorite`,
          method: "PUT",
        }),
        invalidatesTags: ["venues"],
      }),
      removeFavorite: build.mutation<
        RemoveFavoriteApiResponse,
        RemoveFavoriteApiArg
      >({
        query: (queryArg) => ({
          url: `/venues/${encodeURIComponent(String(queryArg.id))}/favorite`,
          method: "DELETE",
        }),
        invalidatesTags: ["venues"],
      }),
      getWallet: build.query<GetWalletApiResponse, GetWalletApiArg>({
        query: () => ({ url: `/wallet` }),
        providesTags: ["wallet"],
      }),
      getLatestReward: build.query<
        GetLatestRewardApiResponse,
        GetLatestRewardApiArg
      >({
        query: () => ({ url: `/wallet/latest-reward` }),
        providesTags: ["wallet"],
      }),
      listWalletTransactions: build.query<
        ListWalletTransactionsApiResponse,
        ListWalletTransactionsApiArg
      >({
        query: (queryArg) => ({
          url: `/wallet/transactions`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["wallet"],
      }),
      adjustWallet: build.mutation<AdjustWalletApiResponse, AdjustWalletApiArg>(
        {
          query: (queryArg) => ({
            url: `/users/${encodeURIComponent(String(queryArg.id))}/wallet-adjustments`,
            method: "POST",
            body: queryArg.body,
            headers: {
              "idempotency-key": queryArg["idempotency-key"],
            },
          }),
          invalidatesTags: ["wallet"],
        },
      ),
      uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
        query: (queryArg) => ({
          url: `/media`,
          method: "POST",
          body: queryArg.body,
          params: {
            purpose: queryArg.purpose,
          },
        }),
        invalidatesTags: ["media"],
      }),
      uploadPoster: build.mutation<UploadPosterApiResponse, UploadPosterApiArg>(
        {
          query: (queryArg) => ({
            url: `/media/${encodeURIComponent(String(queryArg.id))}/poster`,
            method: "POST",
            body: queryArg.body,
          }),
          invalidatesTags: ["media"],
        },
      ),
      getMediaFile: build.query<GetMediaFileApiResponse, GetMediaFileApiArg>({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.id))}/${encodeURIComponent(String(queryArg.variant))}`,
          params: {
            viewer: queryArg.viewer,
            expires: queryArg.expires,
            signature: queryArg.signature,
          },
        }),
        providesTags: ["media"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type OpenSocketApiResponse = unknown;
export type OpenSocketApiArg = {
  clientEvent: ClientEvent;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type GetAccountApiResponse = /** status 200 Success */ User;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse = /** status 200 Success */ User;
export type UpdateAccountApiArg = {
  body: {
    name?: string;
    username?: string;
    phone?: string;
    /** The region of a `phone` without a `+` prefix */
    phoneRegion?: string;
    bio?: string | null;
    avatarMediaId?: string | null;
    mapVisible?: boolean;
  };
};
export type ListAddressesApiResponse = /** status 200 Success */ {
  items: Address[];
  nextCursor: string | null;
};
export type ListAddressesApiArg = void;
export type CreateAddressApiResponse = /** status 201 Success */ Address;
export type CreateAddressApiArg = {
  body: {
    lat: number;
    lng: number;
    label: string;
    line: string;
    note?: string | null;
    /** True when the position is the centre of a served area */
    isApproximate?: boolean;
  };
};
export type ReplaceAddressApiResponse = /** status 200 Success */ Address;
export type ReplaceAddressApiArg = {
  id: string;
  body: {
    lat: number;
    lng: number;
    label: string;
    line: string;
    note?: string | null;
    /** True when the position is the centre of a served area */
    isApproximate?: boolean;
  };
};
export type DeleteAddressApiResponse = unknown;
export type DeleteAddressApiArg = {
  id: string;
};
export type GetAdminOverviewApiResponse =
  /** status 200 Success */ AdminOverview;
export type GetAdminOverviewApiArg = void;
export type ListAdminVenuesApiResponse = /** status 200 Success */ {
  items: AdminVenue[];
  nextCursor: string | null;
};
export type ListAdminVenuesApiArg = {
  cursor?: string;
  limit?: number;
  query?: string;
};
export type ListRoleHoldersApiResponse = /** status 200 Success */ {
  items: RoleHolder[];
  nextCursor: string | null;
};
export type ListRoleHoldersApiArg = {
  cursor?: string;
  limit?: number;
  query?: string;
};
export type ListVenueStaffApiResponse = /** status 200 Success */ {
  items: UserSummary[];
  nextCursor: string | null;
};
export type ListVenueStaffApiArg = {
  id: string;
};
export type AddVenueStaffApiResponse = unknown;
export type AddVenueStaffApiArg = {
  id: string;
  userId: string;
};
export type RemoveVenueStaffApiResponse = unknown;
export type RemoveVenueStaffApiArg = {
  id: string;
  userId: string;
};
export type ExportVenueSalesApiResponse =
  /** status 200 A UTF-8 CSV file */ string;
export type ExportVenueSalesApiArg = {
  from: string;
  to: string;
};
export type ExportCourierCashApiResponse =
  /** status 200 A UTF-8 CSV file */ string;
export type ExportCourierCashApiArg = {
  from: string;
  to: string;
};
export type CreateSessionApiResponse = /** status 200 Success */ {
  token: string;
  user: User;
};
export type CreateSessionApiArg = {
  body: {
    idToken: string;
  };
};
export type DeleteSessionApiResponse = unknown;
export type DeleteSessionApiArg = void;
export type ListBookingSlotsApiResponse = /** status 200 Success */ {
  items: BookingSlot[];
  nextCursor: string | null;
};
export type ListBookingSlotsApiArg = {
  id: string;
  date: string;
  partySize?: number;
};
export type CreateBookingApiResponse = /** status 201 Success */ BookingDetail;
export type CreateBookingApiArg = {
  /** A repeat with this key returns the first result */
  "idempotency-key"?: string;
  body: {
    venueId: string;
    at: string;
    partySize: number;
    note?: string;
    /** The discount that the user saw; any other refuses the booking */
    expectedDiscountPct?: number;
  };
};
export type ListBookingsApiResponse = /** status 200 Success */ {
  items: Booking[];
  nextCursor: string | null;
};
export type ListBookingsApiArg = {
  cursor?: string;
  limit?: number;
};
export type ListVenueBookingsApiResponse = /** status 200 Success */ {
  items: Booking[];
  nextCursor: string | null;
};
export type ListVenueBookingsApiArg = {
  id: string;
  date?: string;
};
export type GetBookingApiResponse = /** status 200 Success */ BookingDetail;
export type GetBookingApiArg = {
  id: string;
};
export type CancelBookingApiResponse = /** status 200 Success */ BookingDetail;
export type CancelBookingApiArg = {
  id: string;
};
export type ChangeBookingStatusApiResponse =
  /** status 200 Success */ BookingDetail;
export type ChangeBookingStatusApiArg = {
  id: string;
  body: {
    status: BookingStatus;
    reason?: string;
  };
};
export type InviteGuestsApiResponse = unknown;
export type InviteGuestsApiArg = {
  id: string;
  body: {
    friendIds: string[];
  };
};
export type ReplyToInvitationApiResponse = unknown;
export type ReplyToInvitationApiArg = {
  id: string;
  body: {
    reply: "going" | "declined";
  };
};
export type StartCallApiResponse = /** status 201 Success */ Call;
export type StartCallApiArg = {
  body: {
    roomId: string;
  };
};
export type FindIncomingCallApiResponse = /** status 200 Success */ {
  call: Call | null;
};
export type FindIncomingCallApiArg = void;
export type AcceptCallApiResponse = /** status 200 Success */ CallProgress;
export type AcceptCallApiArg = {
  id: string;
};
export type EndCallApiResponse = /** status 200 Success */ CallProgress;
export type EndCallApiArg = {
  id: string;
};
export type KeepCallAliveApiResponse = /** status 200 Success */ CallProgress;
export type KeepCallAliveApiArg = {
  id: string;
};
export type ListOrderSlotsApiResponse = /** status 200 Success */ {
  items: string[];
  nextCursor: string | null;
};
export type ListOrderSlotsApiArg = {
  id: string;
};
export type QuoteOrderApiResponse = /** status 200 Success */ Quote;
export type QuoteOrderApiArg = {
  body: {
    venueId: string;
    mode: OrderMode;
    items: {
      itemId: string;
      qty: number;
      optionIds?: string[];
      /** Who pays for it in a split by item; everyone by default */
      participantIds?: string[];
    }[];
    addressId?: string;
    scheduledFor?: string;
    promoCode?: string;
    split?: SplitRequest;
    /** Checks out a locked group order, whose lines `items` must repeat */
    groupOrderId?: string;
    /** The most to take from the wallet; capped at what the caller owes */
    walletAmount?: number;
    kitchenNote?: string;
    courierNote?: string;
  };
};
export type CreateOrderApiResponse =
  | /** status 201 Paid: `order` is set */ CheckoutResult
  | /** status 202 Not paid: the payer approves at `payment.approvalUrl` */ CheckoutResult;
export type CreateOrderApiArg = {
  /** A repeat with this key returns the first result */
  "idempotency-key"?: string;
  body: {
    venueId: string;
    mode: OrderMode;
    items: {
      itemId: string;
      qty: number;
      optionIds?: string[];
      /** Who pays for it in a split by item; everyone by default */
      participantIds?: string[];
    }[];
    addressId?: string;
    scheduledFor?: string;
    promoCode?: string;
    split?: SplitRequest;
    /** Checks out a locked group order, whose lines `items` must repeat */
    groupOrderId?: string;
    /** The most to take from the wallet; capped at what the caller owes */
    walletAmount?: number;
    kitchenNote?: string;
    courierNote?: string;
    paymentMethod: PaymentMethod;
    /** Where PayPal's page leads back to; `browser` by default */
    returnTo?: "app" | "browser";
    /** The total that the user saw; any other total refuses the order */
    expectedTotal: number;
  };
};
export type ListOrdersApiResponse = /** status 200 Success */ {
  items: Order[];
  nextCursor: string | null;
};
export type ListOrdersApiArg = {
  cursor?: string;
  limit?: number;
  isUnfinishedOnly?: boolean;
};
export type PayShareApiResponse =
  | /** status 201 Paid: `order` is set */ CheckoutResult
  | /** status 202 Not paid: the payer approves at `payment.approvalUrl` */ CheckoutResult;
export type PayShareApiArg = {
  id: string;
  /** A repeat with this key returns the first result */
  "idempotency-key"?: string;
  body: {
    paymentMethod: PaymentMethod;
    /** The most to take from the wallet; capped at what the caller owes */
    walletAmount?: number;
    /** Where PayPal's page leads back to; `browser` by default */
    returnTo?: "app" | "browser";
  };
};
export type ConfirmPaymentApiResponse =
  /** status 200 Success */ CheckoutResult;
export type ConfirmPaymentApiArg = {
  id: string;
};
export type CancelPaymentApiResponse = /** status 200 Success */ CheckoutResult;
export type CancelPaymentApiArg = {
  id: string;
};
export type GetCheckoutAttemptApiResponse =
  /** status 200 Success */ CheckoutResult;
export type GetCheckoutAttemptApiArg = {
  idempotencyKey: string;
};
export type ReturnFromApprovalApiResponse = unknown;
export type ReturnFromApprovalApiArg = {
  id: string;
  returnTo?: "app" | "browser";
  isCancelled?: boolean;
};
export type SetCourierStatusApiResponse = /** status 200 Success */ {
  isOnDuty: boolean;
};
export type SetCourierStatusApiArg = {
  body:
    | {
        lat: number;
        lng: number;
        isOnDuty: true;
      }
    | {
        isOnDuty: boolean;
      };
};
export type ReportCourierPositionApiResponse = /** status 200 Success */ {
  isOnDuty: boolean;
};
export type ReportCourierPositionApiArg = {
  body: {
    lat: number;
    lng: number;
  };
};
export type GetCourierJobsApiResponse = /** status 200 Success */ CourierJobs;
export type GetCourierJobsApiArg = void;
export type AssignOrderApiResponse = /** status 200 Success */ OrderDetail;
export type AssignOrderApiArg = {
  id: string;
};
export type ReleaseOrderApiResponse = unknown;
export type ReleaseOrderApiArg = {
  id: string;
};
export type ListVenuesApiResponse = /** status 200 Success */ {
  items: VenueSummary[];
  nextCursor: string | null;
};
export type ListVenuesApiArg = {
  lat?: number;
  lng?: number;
  type?: VenueType;
  cuisine?: string;
  /** Matches venue, cuisine and dish names */
  query?: string;
  sort?: VenueSort;
  /** Defaults to true without `query`, and to false with it */
  isOpenOnly?: boolean;
  isFavoriteOnly?: boolean;
  cursor?: string;
  limit?: number;
};
export type CreateVenueApiResponse = /** status 201 Success */ Venue;
export type CreateVenueApiArg = {
  body: {
    lat: number;
    lng: number;
    name: string;
    type: VenueType;
    description?: string;
    cuisines?: string[];
    addressLine: string;
    areaName: string;
    timeZone: string;
    openingHours: {
      /** 0 is Sunday */
      day: number;
      open: string;
      /** At or before `open`: the next day */
      close: string;
    }[];
    deliveryRadiusKm: number;
    deliveryFee: number;
    minOrder: number;
    acceptsBookings?: boolean;
    tableDiscountPct?: number;
    seatCapacity?: number;
    staffIds?: string[];
    isPublished?: boolean;
  };
};
export type SearchDishesApiResponse = /** status 200 Success */ {
  items: Dish[];
  nextCursor: string | null;
};
export type SearchDishesApiArg = {
  lat?: number;
  lng?: number;
  query: string;
  isOpenOnly?: boolean;
  cursor?: string;
  limit?: number;
};
export type ListCuisinesApiResponse = /** status 200 Success */ {
  items: Cuisine[];
  nextCursor: string | null;
};
export type ListCuisinesApiArg = {
  lat?: number;
  lng?: number;
  type: VenueType;
};
export type ListAreasApiResponse = /** status 200 Success */ {
  items: Area[];
  nextCursor: string | null;
};
export type ListAreasApiArg = void;
export type ListFriendsApiResponse = /** status 200 Success */ {
  items: UserSummary[];
  nextCursor: string | null;
};
export type ListFriendsApiArg = {
  cursor?: string;
  limit?: number;
  query?: string;
};
export type RemoveFriendApiResponse = unknown;
export type RemoveFriendApiArg = {
  userId: string;
};
export type ListFriendRequestsApiResponse = /** status 200 Success */ {
  items: UserSummary[];
  nextCursor: string | null;
};
export type ListFriendRequestsApiArg = {
  cursor?: string;
  limit?: number;
  direction?: "incoming" | "outgoing";
};
export type SendFriendRequestApiResponse = /** status 201 Success */ Friendship;
export type SendFriendRequestApiArg = {
  body: {
    userId: string;
  };
};
export type AcceptFriendRequestApiResponse =
  /** status 200 Success */ Friendship;
export type AcceptFriendRequestApiArg = {
  userId: string;
};
export type DeleteFriendRequestApiResponse = unknown;
export type DeleteFriendRequestApiArg = {
  userId: string;
};
export type ListBlockedUsersApiResponse = /** status 200 Success */ {
  items: UserSummary[];
  nextCursor: string | null;
};
export type ListBlockedUsersApiArg = {
  cursor?: string;
  limit?: number;
};
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  userId: string;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  userId: string;
};
export type GetProfileApiResponse = /** status 200 Success */ Profile;
export type GetProfileApiArg = {
  id: string;
};
export type SearchPeopleApiResponse = /** status 200 Success */ {
  items: Person[];
  nextCursor: string | null;
};
export type SearchPeopleApiArg = {
  /** Part of a name or username */
  query: string;
  limit?: number;
};
export type ListFriendSuggestionsApiResponse = /** status 200 Success */ {
  items: FriendSuggestion[];
  nextCursor: string | null;
};
export type ListFriendSuggestionsApiArg = void;
export type CreateGroupOrderApiResponse = /** status 201 Success */ GroupOrder;
export type CreateGroupOrderApiArg = {
  body: {
    roomId: string;
    venueId: string;
  };
};
export type ListActiveGroupOrdersApiResponse = /** status 200 Success */ {
  items: {
    id: string;
    venueName: string;
  }[];
  nextCursor: string | null;
};
export type ListActiveGroupOrdersApiArg = {
  id: string;
};
export type GetGroupOrderApiResponse = /** status 200 Success */ GroupOrder;
export type GetGroupOrderApiArg = {
  id: string;
};
export type ChangeGroupOrderLineApiResponse = unknown;
export type ChangeGroupOrderLineApiArg = {
  id: string;
  body: {
    itemId: string;
    optionIds?: string[];
    /** A difference, so that concurrent changes add up */
    qtyChange: number;
  };
};
export type SetGroupOrderReadinessApiResponse = unknown;
export type SetGroupOrderReadinessApiArg = {
  id: string;
  body: {
    isReady: boolean;
  };
};
export type RemoveGroupOrderMemberApiResponse = unknown;
export type RemoveGroupOrderMemberApiArg = {
  id: string;
  userId: string;
};
export type SetGroupOrderStatusApiResponse = unknown;
export type SetGroupOrderStatusApiArg = {
  id: string;
  body: {
    status: "open" | "locked" | "closed";
  };
};
export type ImportMenuApiResponse = /** status 200 Success */ MenuImport;
export type ImportMenuApiArg = {
  id: string;
  dryRun?: boolean;
  body: {
    file: Blob;
  };
};
export type ExportMenuApiResponse = /** status 200 A UTF-8 CSV file */ string;
export type ExportMenuApiArg = {
  id: string;
};
export type GetMenuTemplateApiResponse =
  /** status 200 A UTF-8 CSV file */ string;
export type GetMenuTemplateApiArg = void;
export type GetMenuApiResponse = /** status 200 Success */ {
  items: MenuItem[];
};
export type GetMenuApiArg = {
  id: string;
};
export type CreateMenuItemApiResponse = /** status 201 Success */ MenuItem;
export type CreateMenuItemApiArg = {
  id: string;
  body: {
    category: string;
    name: string;
    description?: string;
    price: number;
    allergens?: string[];
    /** An upload of the caller; null removes the photo */
    photoMediaId?: string | null;
    options?: {
      id?: string;
      name: string;
      price: number;
      group?: string | null;
    }[];
    optionGroups?: {
      name: string;
      minSelections: number;
      maxSelections: number;
    }[];
    available?: boolean;
  };
};
export type GetMenuItemApiResponse = /** status 200 Success */ MenuItem;
export type GetMenuItemApiArg = {
  id: string;
};
export type UpdateMenuItemApiResponse = /** status 200 Success */ MenuItem;
export type UpdateMenuItemApiArg = {
  id: string;
  body: {
    category?: string;
    name?: string;
    description?: string;
    price?: number;
    allergens?: string[];
    /** An upload of the caller; null removes the photo */
    photoMediaId?: string | null;
    options?: {
      id?: string;
      name: string;
      price: number;
      group?: string | null;
    }[];
    optionGroups?: {
      name: string;
      minSelections: number;
      maxSelections: number;
    }[];
    available?: boolean;
  };
};
export type ArchiveMenuItemApiResponse = unknown;
export type ArchiveMenuItemApiArg = {
  id: string;
};
export type MoveMenuEntryApiResponse = unknown;
export type MoveMenuEntryApiArg = {
  id: string;
  body: {
    category: string;
    /** Moves this item within the category, instead of the category itself */
    itemId?: string;
    direction: "up" | "down";
  };
};
export type RenameCategoryApiResponse = unknown;
export type RenameCategoryApiArg = {
  id: string;
  body: {
    category: string;
    newName: string;
  };
};
export type ListMessagesApiResponse = /** status 200 Success */ {
  items: Message[];
  nextCursor: string | null;
};
export type ListMessagesApiArg = {
  id: string;
  cursor?: number;
  limit?: number;
  /** Lists the messages after this one, oldest first, to catch up */
  afterSequence?: number;
};
export type SendMessageApiResponse = /** status 201 Success */ Message;
export type SendMessageApiArg = {
  id: string;
  body: {
    /** A repeat with this id returns the first message */
    clientMessageId: string;
    text?: string;
    mediaId?: string;
    card?: SharedCard;
  };
};
export type MarkRoomReadApiResponse = unknown;
export type MarkRoomReadApiArg = {
  id: string;
  body: {
    sequence: number;
  };
};
export type SearchAccountsApiResponse = /** status 200 Success */ {
  items: AccountSummary[];
  nextCursor: string | null;
};
export type SearchAccountsApiArg = {
  cursor?: string;
  limit?: number;
  /** A name or username; for an agent also a phone number */
  query?: string;
};
export type GetAccountDetailApiResponse =
  /** status 200 Success */ AccountDetail;
export type GetAccountDetailApiArg = {
  id: string;
};
export type SuspendAccountApiResponse = unknown;
export type SuspendAccountApiArg = {
  id: string;
  body: {
    reason: string;
  };
};
export type ReinstateAccountApiResponse = unknown;
export type ReinstateAccountApiArg = {
  id: string;
  body: {
    reason: string;
  };
};
export type SearchOrdersApiResponse = /** status 200 Success */ {
  items: OrderMatch[];
  nextCursor: string | null;
};
export type SearchOrdersApiArg = {
  cursor?: string;
  limit?: number;
  /** An order's short code or id, or its customer's name, username or phone number */
  query?: string;
  userId?: string;
};
export type ListAuditRecordsApiResponse = /** status 200 Success */ {
  items: AuditRecord[];
  nextCursor: string | null;
};
export type ListAuditRecordsApiArg = {
  cursor?: string;
  limit?: number;
  userId?: string;
  orderId?: string;
};
export type CountAgentQueuesApiResponse = /** status 200 Success */ QueueCounts;
export type CountAgentQueuesApiArg = void;
export type ListOpenReportsApiResponse = /** status 200 Success */ {
  items: OpenReport[];
  nextCursor: string | null;
};
export type ListOpenReportsApiArg = {
  cursor?: string;
  limit?: number;
};
export type CreateReportApiResponse = unknown;
export type CreateReportApiArg = {
  body: {
    targetType: ReportTargetType;
    targetId: string;
    reason: string;
  };
};
export type DecideReportApiResponse = unknown;
export type DecideReportApiArg = {
  id: string;
  body: {
    status: ReportDecision;
  };
};
export type UpdateLocationApiResponse = unknown;
export type UpdateLocationApiArg = {
  body: {
    lat: number;
    lng: number;
  };
};
export type ListNearbyUsersApiResponse = /** status 200 Success */ {
  items: NearbyUser[];
  nextCursor: string | null;
};
export type ListNearbyUsersApiArg = {
  lat?: number;
  lng?: number;
  cursor?: string;
  limit?: number;
};
export type RegisterDeviceApiResponse = unknown;
export type RegisterDeviceApiArg = {
  body: {
    pushToken: string;
  };
};
export type ListNotificationsApiResponse = /** status 200 Success */ {
  items: UserNotification[];
  nextCursor: string | null;
};
export type ListNotificationsApiArg = {
  cursor?: string;
  limit?: number;
};
export type CountUnreadNotificationsApiResponse =
  /** status 200 Success */ UnreadCount;
export type CountUnreadNotificationsApiArg = void;
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  body: {
    /** The newest notification that was shown */
    lastId: string;
  };
};
export type ListVenueOrdersApiResponse = /** status 200 Success */ {
  items: Order[];
  nextCursor: string | null;
};
export type ListVenueOrdersApiArg = {
  id: string;
};
export type GetOrderApiResponse = /** status 200 Success */ OrderDetail;
export type GetOrderApiArg = {
  id: string;
};
export type ChangeOrderStatusApiResponse =
  /** status 200 Success */ OrderDetail;
export type ChangeOrderStatusApiArg = {
  id: string;
  body: {
    /** Required for a rejection, and for a cancellation by an agent */
    reason?: string;
    status: OrderStatus;
    /** With `accepted`; 20 by default */
    preparationMinutes?: number;
  };
};
export type CancelOrderApiResponse = /** status 200 Success */ OrderDetail;
export type CancelOrderApiArg = {
  id: string;
  body: {
    /** Required for a rejection, and for a cancellation by an agent */
    reason?: string;
  };
};
export type RateOrderApiResponse = unknown;
export type RateOrderApiArg = {
  id: string;
  body: {
    rating: number;
  };
};
export type CreatePostApiResponse = /** status 201 Success */ Post;
export type CreatePostApiArg = {
  body: {
    kind: PostKind;
    mediaId: string;
    caption?: string;
    /** A completed order of the caller, whose venue the post tags */
    orderId?: string;
    /** The items of that order to tag */
    itemIds?: string[];
  };
};
export type GetPostApiResponse = /** status 200 Success */ Post;
export type GetPostApiArg = {
  id: string;
};
export type DeletePostApiResponse = unknown;
export type DeletePostApiArg = {
  id: string;
};
export type GetDishOfferApiResponse = /** status 200 Success */ DishOffer;
export type GetDishOfferApiArg = {
  id: string;
};
export type ListGalleryPostsApiResponse = /** status 200 Success */ {
  items: Post[];
  nextCursor: string | null;
};
export type ListGalleryPostsApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
};
export type ListFriendPicksApiResponse = /** status 200 Success */ {
  items: Post[];
  nextCursor: string | null;
};
export type ListFriendPicksApiArg = {
  cursor?: string;
  limit?: number;
  lat?: number;
  lng?: number;
  venueId?: string;
};
export type ListStoriesApiResponse = /** status 200 Success */ {
  items: Post[];
  nextCursor: string | null;
};
export type ListStoriesApiArg = {
  cursor?: string;
  limit?: number;
  userId?: string;
};
export type ListStoryAuthorsApiResponse = /** status 200 Success */ {
  items: StoryAuthor[];
  nextCursor: string | null;
};
export type ListStoryAuthorsApiArg = void;
export type RecordStoryViewApiResponse = unknown;
export type RecordStoryViewApiArg = {
  id: string;
};
export type ListStoryViewsApiResponse = /** status 200 Success */ {
  items: StoryView[];
  nextCursor: string | null;
};
export type ListStoryViewsApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
};
export type ListPromotionsApiResponse = /** status 200 Success */ {
  items: Promotion[];
  nextCursor: string | null;
};
export type ListPromotionsApiArg = {
  lat?: number;
  lng?: number;
};
export type CreatePromotionApiResponse =
  /** status 201 Success */ ManagedPromotion;
export type CreatePromotionApiArg = {
  body: {
    code: string;
    title: string;
    /** Exactly one of `discountPct` and `discountAmount` is set */
    discountPct?: number | null;
    discountAmount?: number | null;
    maxDiscount?: number | null;
    minSubtotal?: number;
    minLevel?: Level;
    studentOnly?: boolean;
    venueId?: string | null;
    startsAt?: string | null;
    endsAt?: string | null;
    maxRedemptions?: number | null;
    maxRedemptionsPerUser?: number | null;
    isActive?: boolean;
  };
};
export type ListNextLevelPromotionsApiResponse = /** status 200 Success */ {
  items: Promotion[];
  nextCursor: string | null;
};
export type ListNextLevelPromotionsApiArg = void;
export type ListAllPromotionsApiResponse = /** status 200 Success */ {
  items: ManagedPromotion[];
  nextCursor: string | null;
};
export type ListAllPromotionsApiArg = {
  cursor?: string;
  limit?: number;
};
export type GetPromotionApiResponse =
  /** status 200 Success */ ManagedPromotion;
export type GetPromotionApiArg = {
  id: string;
};
export type UpdatePromotionApiResponse =
  /** status 200 Success */ ManagedPromotion;
export type UpdatePromotionApiArg = {
  id: string;
  body: {
    code?: string;
    title?: string;
    /** Exactly one of `discountPct` and `discountAmount` is set */
    discountPct?: number | null;
    discountAmount?: number | null;
    maxDiscount?: number | null;
    minSubtotal?: number;
    minLevel?: Level;
    studentOnly?: boolean;
    venueId?: string | null;
    startsAt?: string | null;
    endsAt?: string | null;
    maxRedemptions?: number | null;
    maxRedemptionsPerUser?: number | null;
    isActive?: boolean;
  };
};
export type CreateReferralApiResponse = /** status 201 Success */ Referral;
export type CreateReferralApiArg = {
  body: {
    referralCode: string;
  };
};
export type ListOrderPaymentsApiResponse = /** status 200 Success */ {
  items: OrderPayment[];
  nextCursor: string | null;
};
export type ListOrderPaymentsApiArg = {
  id: string;
};
export type CreateRefundApiResponse = /** status 201 Success */ OrderDetail;
export type CreateRefundApiArg = {
  id: string;
  /** A repeat with this key returns the first result */
  "idempotency-key"?: string;
  body: {
    amount: number;
    reason: string;
    /** Required when several people have paid */
    paymentId?: string;
  };
};
export type ListFailingRefundsApiResponse = /** status 200 Success */ {
  items: FailingRefund[];
  nextCursor: string | null;
};
export type ListFailingRefundsApiArg = {
  cursor?: string;
  limit?: number;
};
export type SettleRefundApiResponse = unknown;
export type SettleRefundApiArg = {
  id: string;
};
export type ListRoomsApiResponse = /** status 200 Success */ {
  items: Room[];
  nextCursor: string | null;
};
export type ListRoomsApiArg = {
  cursor?: string;
  limit?: number;
};
export type OpenRoomApiResponse = /** status 201 Success */ Room;
export type OpenRoomApiArg = {
  body: {
    memberIds: string[];
    /** Empty for a group without a name */
    name?: string;
  };
};
export type CountUnreadMessagesApiResponse =
  /** status 200 Success */ UnreadCount;
export type CountUnreadMessagesApiArg = void;
export type GetRoomApiResponse = /** status 200 Success */ Room;
export type GetRoomApiArg = {
  id: string;
};
export type RenameGroupApiResponse = unknown;
export type RenameGroupApiArg = {
  id: string;
  body: {
    /** Empty for a group without a name */
    name: string;
  };
};
export type AddGroupMembersApiResponse = unknown;
export type AddGroupMembersApiArg = {
  id: string;
  body: {
    memberIds: string[];
  };
};
export type LeaveGroupApiResponse = unknown;
export type LeaveGroupApiArg = {
  id: string;
};
export type DeclineShareApiResponse = /** status 200 Success */ OrderDetail;
export type DeclineShareApiArg = {
  id: string;
};
export type ListStaffVenuesApiResponse = /** status 200 Success */ {
  items: StaffVenue[];
  nextCursor: string | null;
};
export type ListStaffVenuesApiArg = void;
export type ScanStudentCardApiResponse = /** status 200 Success */ CardScan;
export type ScanStudentCardApiArg = {
  body: {
    mediaId: string;
  };
};
export type SubmitStudentClaimApiResponse =
  /** status 201 Success */ StudentClaim;
export type SubmitStudentClaimApiArg = {
  body: {
    mediaId: string;
    name: string;
    school: string;
    expiry: string;
  };
};
export type ListPendingClaimsApiResponse = /** status 200 Success */ {
  items: PendingClaim[];
  nextCursor: string | null;
};
export type ListPendingClaimsApiArg = {
  cursor?: string;
  limit?: number;
};
export type GetStudentVerificationApiResponse =
  /** status 200 Success */ StudentVerification;
export type GetStudentVerificationApiArg = void;
export type DecideStudentClaimApiResponse =
  /** status 200 Success */ StudentClaim;
export type DecideStudentClaimApiArg = {
  id: string;
  body: {
    status: "verified" | "rejected";
    /** Shown to the user with a rejection */
    reason?: string;
  };
};
export type RequestSupportApiResponse = /** status 201 Success */ SupportTicket;
export type RequestSupportApiArg = {
  body: {
    orderId?: string | null;
  };
};
export type ListTicketsApiResponse = /** status 200 Success */ {
  items: TicketDetail[];
  nextCursor: string | null;
};
export type ListTicketsApiArg = {
  cursor?: string;
  limit?: number;
  queue?: TicketQueue;
};
export type CountTicketsApiResponse = /** status 200 Success */ TicketCounts;
export type CountTicketsApiArg = void;
export type GetTicketApiResponse = /** status 200 Success */ TicketDetail;
export type GetTicketApiArg = {
  id: string;
};
export type AssignTicketApiResponse = /** status 200 Success */ SupportTicket;
export type AssignTicketApiArg = {
  id: string;
};
export type CloseTicketApiResponse = /** status 200 Success */ SupportTicket;
export type CloseTicketApiArg = {
  id: string;
};
export type ReopenTicketApiResponse = /** status 200 Success */ SupportTicket;
export type ReopenTicketApiArg = {
  id: string;
};
export type GetHealthApiResponse = /** status 200 Success */ {
  status: "ok";
};
export type GetHealthApiArg = void;
export type GetConfigApiResponse = /** status 200 Success */ Config;
export type GetConfigApiArg = void;
export type SetUserRolesApiResponse = /** status 200 Success */ {
  roles: Role[];
};
export type SetUserRolesApiArg = {
  id: string;
  body: {
    roles: Role[];
  };
};
export type GetVenueApiResponse = /** status 200 Success */ Venue;
export type GetVenueApiArg = {
  id: string;
};
export type UpdateVenueApiResponse = /** status 200 Success */ Venue;
export type UpdateVenueApiArg = {
  id: string;
  body: {
    lat?: number;
    lng?: number;
    name?: string;
    type?: VenueType;
    description?: string;
    cuisines?: string[];
    addressLine?: string;
    areaName?: string;
    timeZone?: string;
    openingHours?: {
      /** 0 is Sunday */
      day: number;
      open: string;
      /** At or before `open`: the next day */
      close: string;
    }[];
    deliveryRadiusKm?: number;
    deliveryFee?: number;
    minOrder?: number;
    acceptsBookings?: boolean;
    tableDiscountPct?: number;
    seatCapacity?: number;
    staffIds?: string[];
    isPublished?: boolean;
    /** An upload of the caller; null removes the cover */
    coverMediaId?: string | null;
    isPaused?: boolean;
    /** With `isPaused`: when the pause ends by itself */
    pausedUntil?: string | null;
  };
};
export type AddFavoriteApiResponse = unknown;
export type AddFavoriteApiArg = {
  id: string;
};
export type RemoveFavoriteApiResponse = unknown;
export type RemoveFavoriteApiArg = {
  id: string;
};
export type GetWalletApiResponse = /** status 200 Success */ Wallet;
export type GetWalletApiArg = void;
export type GetLatestRewardApiResponse = /** status 200 Success */ Reward;
export type GetLatestRewardApiArg = void;
export type ListWalletTransactionsApiResponse = /** status 200 Success */ {
  items: WalletTransaction[];
  nextCursor: string | null;
};
export type ListWalletTransactionsApiArg = {
  cursor?: string;
  limit?: number;
};
export type AdjustWalletApiResponse =
  /** status 201 Success */ WalletTransaction;
export type AdjustWalletApiArg = {
  id: string;
  /** A repeat with this key returns the first result */
  "idempotency-key"?: string;
  body: {
    amount: number;
    reason: string;
  };
};
export type UploadMediaApiResponse = /** status 201 Success */ Media;
export type UploadMediaApiArg = {
  purpose?: MediaPurpose;
  body: {
    file: Blob;
  };
};
export type UploadPosterApiResponse = /** status 200 Success */ Media;
export type UploadPosterApiArg = {
  id: string;
  body: {
    file: Blob;
  };
};
export type GetMediaFileApiResponse = unknown;
export type GetMediaFileApiArg = {
  id: string;
  variant: "full" | "thumbnail";
  viewer?: string;
  expires?: string;
  signature?: string;
};
export type ErrorCode =
  | "validation_failed"
  | "unauthenticated"
  | "forbidden"
  | "not_found"
  | "payload_too_large"
  | "idempotency_key_reused"
  | "rate_limited"
  | "internal_error"
  | "provider_unavailable"
  | "invalid_id_token"
  | "account_suspended"
  | "username_taken"
  | "account_in_use"
  | "invalid_phone"
  | "address_limit_reached"
  | "file_too_large"
  | "photo_too_large"
  | "video_too_long"
  | "file_type_unsupported"
  | "range_not_satisfiable"
  | "file_damaged"
  | "story_limit_reached"
  | "menu_file_too_large"
  | "menu_file_not_utf8"
  | "menu_file_missing_columns"
  | "menu_file_repeated_column"
  | "menu_file_invalid_rows"
  | "bookings_not_accepted"
  | "booking_full"
  | "booking_discount_changed"
  | "booking_cancellation_closed"
  | "booking_time_unavailable"
  | "booking_guest_limit_reached"
  | "venue_closed"
  | "item_unavailable"
  | "option_unavailable"
  | "price_changed"
  | "invalid_option_selection"
  | "below_minimum_order"
  | "address_required"
  | "outside_delivery_radius"
  | "schedule_too_soon"
  | "schedule_too_far"
  | "schedule_outside_hours"
  | "payment_declined"
  | "insufficient_balance"
  | "payment_in_progress"
  | "payment_timed_out"
  | "refund_exceeds_payment"
  | "refund_not_settleable"
  | "promotion_code_taken"
  | "promotion_exhausted"
  | "promotion_already_used"
  | "promotion_unknown"
  | "promotion_ended"
  | "promotion_not_started"
  | "promotion_level_required"
  | "promotion_student_only"
  | "promotion_other_venue"
  | "promotion_below_minimum"
  | "referral_closed"
  | "referral_code_unknown"
  | "referral_own_code"
  | "share_closed"
  | "split_cash_not_allowed"
  | "split_participant_invalid"
  | "group_order_changed"
  | "group_order_closed"
  | "group_order_locked"
  | "group_order_full"
  | "cart_limit_reached"
  | "invalid_transition"
  | "order_not_rateable"
  | "job_unavailable"
  | "job_limit_reached"
  | "courier_off_duty"
  | "group_full"
  | "call_in_progress"
  | "call_unavailable";
export type UserSummary = {
  id: string;
  name: string;
  username: string;
  avatarUrl: string | null;
};
export type CallEndReason =
  "completed" | "declined" | "missed" | "busy" | "dropped";
export type IceServer = {
  urls: string[];
  username?: string;
  credential?: string;
};
export type Call = {
  id: string;
  roomId: string;
  callerId: string;
  calleeId: string;
  peer: UserSummary;
  status: "ringing" | "active" | "ended";
  endReason: CallEndReason | null;
  iceServers: IceServer[];
};
export type PaymentStatus =
  | "awaiting_approval"
  | "capturing"
  | "paid"
  | "failed"
  | "cancelled"
  | "expired";
export type MediaType = "photo" | "video";
export type Media = {
  id: string;
  /** Absolute, signed for the caller, and valid for at least an hour */
  url: string;
  /** A list-size photo, or a video's poster frame */
  thumbnailUrl: string | null;
  mediaType: MediaType;
  width: number;
  height: number;
  durationSeconds: number | null;
  thumbhash: string | null;
};
export type MessageCard = {
  type: "venue" | "dish" | "story" | "group_order" | "booking";
  id: string;
};
export type NoticeType =
  | "group_created"
  | "group_renamed"
  | "member_joined"
  | "member_left"
  | "call_completed"
  | "call_declined"
  | "call_missed"
  | "ticket_assigned"
  | "ticket_closed"
  | "ticket_reopened"
  | "order_without_courier"
  | "order_overdue";
export type Message = {
  id: string;
  roomId: string;
  sequence: number;
  senderId: string | null;
  senderName: string | null;
  clientMessageId: string | null;
  text: string | null;
  mediaUrl: string | null;
  media: Media | null;
  card: MessageCard | null;
  notice: NoticeType | null;
  callSeconds: number | null;
  isRemoved: boolean;
  /** The members other than the sender who have read it */
  readBy: string[];
  sentAt: string;
};
export type NotificationKind =
  | "order"
  | "staff_order"
  | "courier_job"
  | "friend"
  | "split"
  | "booking"
  | "wallet"
  | "student"
  | "support"
  | "message"
  | "call"
  | "missed_call";
export type OrderStatus =
  | "awaiting_split"
  | "placed"
  | "accepted"
  | "preparing"
  | "ready"
  | "on_the_way"
  | "delivered"
  | "picked_up"
  | "cancelled"
  | "rejected";
export type ServerEvent =
  | {
      type: "heartbeat";
      data: {};
    }
  | {
      type: "error";
      data: {
        code: ErrorCode;
        detail: string;
      };
    }
  | {
      type: "booking.changed";
      data: {
        bookingId: string;
      };
    }
  | {
      type: "call.invite";
      data: Call;
    }
  | {
      type: "call.accept";
      data: {
        callId: string;
      };
    }
  | {
      type: "call.end";
      data: {
        callId: string;
        reason: CallEndReason;
      };
    }
  | {
      type: "call.offer";
      data: {
        callId: string;
        /** Counts the offers of a call, so that a late signal can be ignored */
        revision: number;
        sdp: string;
      };
    }
  | {
      type: "call.answer";
      data: {
        callId: string;
        /** Counts the offers of a call, so that a late signal can be ignored */
        revision: number;
        sdp: string;
      };
    }
  | {
      type: "call.ice";
      data: {
        callId: string;
        /** Counts the offers of a call, so that a late signal can be ignored */
        revision: number;
        candidate: {
          candidate: string;
          sdpMid: string | null;
          sdpMLineIndex: number | null;
        };
      };
    }
  | {
      type: "call.media";
      data: {
        callId: string;
        isMuted: boolean;
        isCameraOn: boolean;
      };
    }
  | {
      type: "payment.status";
      data: {
        paymentId: string;
        status: PaymentStatus;
      };
    }
  | {
      type: "friends.changed";
      data: {};
    }
  | {
      type: "group_order.changed";
      data: {
        groupOrderId: string;
      };
    }
  | {
      type: "message";
      data: Message;
    }
  | {
      type: "read";
      data: {
        roomId: string;
        userId: string;
        sequence: number;
      };
    }
  | {
      type: "typing";
      data: {
        roomId: string;
        userId: string;
      };
    }
  | {
      type: "room.history";
      data: {
        roomId: string;
      };
    }
  | {
      type: "moderation.changed";
      data: {};
    }
  | {
      type: "notification";
      data: {
        kind: NotificationKind;
        title: string;
        body: string;
        /** The screen of the app that the notification opens */
        path: string;
      };
    }
  | {
      type: "notification.read";
      data: {};
    }
  | {
      type: "order.status";
      data: {
        orderId: string;
        status: OrderStatus;
      };
    }
  | {
      type: "courier.pos";
      data: {
        orderId: string;
        lat: number;
        lng: number;
        etaAt: string | null;
      };
    }
  | {
      type: "courier.jobs";
      data: {};
    }
  | {
      type: "posts.changed";
      data: {};
    }
  | {
      type: "refund.changed";
      data: {
        paymentId: string;
      };
    }
  | {
      type: "room.changed";
      data: {
        roomId: string;
      };
    }
  | {
      type: "split.request";
      data: {
        orderId: string;
        amount: number;
        dueAt: string;
      };
    }
  | {
      type: "student_claims.changed";
      data: {};
    }
  | {
      type: "ticket.changed";
      data: {
        roomId: string;
      };
    }
  | {
      type: "account.changed";
      data: {};
    };
export type ClientEvent =
  | {
      type: "heartbeat";
      data: {};
    }
  | {
      type: "call.offer";
      data: {
        callId: string;
        /** Counts the offers of a call, so that a late signal can be ignored */
        revision: number;
        sdp: string;
      };
    }
  | {
      type: "call.answer";
      data: {
        callId: string;
        /** Counts the offers of a call, so that a late signal can be ignored */
        revision: number;
        sdp: string;
      };
    }
  | {
      type: "call.ice";
      data: {
        callId: string;
        /** Counts the offers of a call, so that a late signal can be ignored */
        revision: number;
        candidate: {
          candidate: string;
          sdpMid: string | null;
          sdpMLineIndex: number | null;
        };
      };
    }
  | {
      type: "call.media";
      data: {
        callId: string;
        isMuted: boolean;
        isCameraOn: boolean;
      };
    }
  | {
      type: "typing";
      data: {
        roomId: string;
      };
    };
export type Problem = {
  type: "about:blank";
  title: string;
  status: number;
  code: ErrorCode;
  detail: string;
  errors?: {
    field: string;
    message: string;
  }[];
  /** Values for the message that a client shows, such as `itemName` */
  parameters?: {
    [key: string]: string | number;
  };
};
export type Role = "staff" | "courier" | "agent" | "admin";
export type Level = "silver" | "gold" | "platinum";
export type User = {
  id: string;
  name: string;
  username: string;
  phone: string | null;
  avatarUrl: string | null;
  bio: string | null;
  roles: Role[];
  level: Level;
  completedOrders: number;
  walletBalance: number;
  referralCode: string;
  referredBy: string | null;
  studentStatus: "none" | "pending" | "verified" | "rejected";
  studentExpiry: string | null;
  mapVisible: boolean;
  isOnboarded: boolean;
};
export type Address = {
  id: string;
  userId: string;
  label: string;
  line: string;
  lat: number;
  lng: number;
  note: string | null;
  isApproximate: boolean;
};
export type AdminOverview = {
  publishedVenueCount: number;
  today: {
    orderCount: number;
    sales: number;
  };
};
export type VenueType = "restaurant" | "grocery";
export type AdminVenue = {
  id: string;
  name: string;
  type: VenueType;
  cuisines: string[];
  areaName: string;
  coverThumbnailUrl: string | null;
  isPublished: boolean;
  staffCount: number;
};
export type RoleHolder = {
  id: string;
  name: string;
  username: string;
  avatarUrl: string | null;
  roles: Role[];
};
export type BookingSlot = {
  at: string;
  isAvailable: boolean;
};
export type OrderVenue = {
  id: string;
  name: string;
  type: VenueType;
  cuisines: string[];
  coverThumbnailUrl: string | null;
  addressLine: string;
  lat: number;
  lng: number;
  timeZone: string;
};
export type BookingStatus =
  "requested" | "confirmed" | "declined" | "cancelled" | "completed";
export type GuestReply = "invited" | "going" | "declined";
export type BookingDetail = {
  id: string;
  userId: string;
  hostName: string;
  venueId: string;
  venue: OrderVenue;
  at: string;
  partySize: number;
  discountPct: number;
  status: BookingStatus;
  /** Not shown to guests */
  note: string | null;
  declineReason: string | null;
  isUpcoming: boolean;
  cancellableUntil: string;
  canCancel: boolean;
  /** The statuses that the caller may set as staff */
  nextStatuses: BookingStatus[];
  guests: {
    id: string;
    name: string;
    username: string;
    avatarUrl: string | null;
    reply: GuestReply;
  }[];
  /** How many more friends the caller may invite */
  openSeatCount: number;
};
export type Booking = {
  id: string;
  userId: string;
  hostName: string;
  venueId: string;
  venue: OrderVenue;
  at: string;
  partySize: number;
  discountPct: number;
  status: BookingStatus;
  /** Not shown to guests */
  note: string | null;
  declineReason: string | null;
  isUpcoming: boolean;
  cancellableUntil: string;
  canCancel: boolean;
  /** The statuses that the caller may set as staff */
  nextStatuses: BookingStatus[];
};
export type CallProgress = {
  id: string;
  status: "ringing" | "active" | "ended";
  endReason: CallEndReason | null;
};
export type OrderLine = {
  itemId: string;
  name: string;
  qty: number;
  /** The names of the chosen options */
  options: string[];
  optionIds: string[];
  /** Includes the options */
  unitPrice: number;
  /** Who pays for it in a split by item; everyone by default */
  participantIds?: string[];
};
export type Quote = {
  items: OrderLine[];
  subtotal: number;
  deliveryFee: number;
  discount: number;
  walletUsed: number;
  total: number;
  cashbackAmount: number;
  /** The caller's comes first */
  shares?: {
    userId: string;
    amount: number;
  }[];
};
export type OrderMode = "delivery" | "pickup";
export type SplitRequest = {
  type: "equal" | "by_item";
  friendIds: string[];
};
export type PaymentMethod = "card" | "paypal" | "cash" | "wallet";
export type Payment = {
  id: string;
  userId: string;
  orderId: string | null;
  method: PaymentMethod;
  status: PaymentStatus;
  walletAmount: number;
  chargeAmount: number;
  /** On a payment that is not `paid`, the charge is being refunded */
  isChargeCollected: boolean;
  approvalUrl: string | null;
  failure: {
    code: ErrorCode;
    detail: string;
    /** Values for the message that a client shows, such as `itemName` */
    parameters?: {
      [key: string]: string | number;
    };
  } | null;
  deadlineAt: string | null;
  createdAt: string;
};
export type OrderAddress = {
  id: string;
  label: string;
  line: string;
  lat: number;
  lng: number;
  note: string | null;
  isApproximate: boolean;
};
export type SplitShare = {
  orderId: string;
  userId: string;
  user: UserSummary;
  amount: number;
  status: "requested" | "paid" | "declined" | "expired";
  paidAt: string | null;
};
export type TimelineEntry = {
  status: OrderStatus;
  reason: string | null;
  createdAt: string;
};
export type Refund = {
  id: string;
  paymentId: string;
  userId: string;
  amount: number;
  destination: "wallet" | "card" | "paypal";
  status: "pending" | "completed";
  reason: string | null;
  createdAt: string;
};
export type OrderDetail = {
  id: string;
  shortCode: string;
  userId: string;
  customerName: string;
  customerPhone: string | null;
  venueId: string;
  venue: OrderVenue;
  items: OrderLine[];
  mode: OrderMode;
  scheduledFor: string | null;
  addressId: string | null;
  address: OrderAddress | null;
  isAddressApproximate: boolean;
  kitchenNote: string | null;
  courierNote: string | null;
  subtotal: number;
  deliveryFee: number;
  discount: number;
  promoCode: string | null;
  walletUsed: number;
  total: number;
  /** What the customer pays in cash at the handover */
  cashDue: number;
  cashbackAmount: number;
  paymentMethod: PaymentMethod;
  status: OrderStatus;
  statusChangedAt: string;
  splitType: ("equal" | "by_item" | "hosted") | null;
  splitDueAt: string | null;
  /** Of a split order, for its participants and agents */
  shares?: SplitShare[];
  groupOrderId: string | null;
  answerDueAt: string | null;
  preparationDueAt: string | null;
  etaAt: string | null;
  courierId: string | null;
  courierName: string | null;
  courierLat: number | null;
  courierLng: number | null;
  rating: number | null;
  canRate: boolean;
  /** The statuses that the caller may set now */
  nextStatuses: OrderStatus[];
  createdAt: string;
  timeline: TimelineEntry[];
  refunds: Refund[];
};
export type CheckoutResult = {
  payment: Payment;
  order?: OrderDetail;
};
export type Order = {
  id: string;
  shortCode: string;
  userId: string;
  customerName: string;
  customerPhone: string | null;
  venueId: string;
  venue: OrderVenue;
  items: OrderLine[];
  mode: OrderMode;
  scheduledFor: string | null;
  addressId: string | null;
  address: OrderAddress | null;
  isAddressApproximate: boolean;
  kitchenNote: string | null;
  courierNote: string | null;
  subtotal: number;
  deliveryFee: number;
  discount: number;
  promoCode: string | null;
  walletUsed: number;
  total: number;
  /** What the customer pays in cash at the handover */
  cashDue: number;
  cashbackAmount: number;
  paymentMethod: PaymentMethod;
  status: OrderStatus;
  statusChangedAt: string;
  splitType: ("equal" | "by_item" | "hosted") | null;
  splitDueAt: string | null;
  /** Of a split order, for its participants and agents */
  shares?: SplitShare[];
  groupOrderId: string | null;
  answerDueAt: string | null;
  preparationDueAt: string | null;
  etaAt: string | null;
  courierId: string | null;
  courierName: string | null;
  courierLat: number | null;
  courierLng: number | null;
  rating: number | null;
  canRate: boolean;
  /** The statuses that the caller may set now */
  nextStatuses: OrderStatus[];
  createdAt: string;
};
export type AssignedOrder = {
  id: string;
  shortCode: string;
  userId: string;
  customerName: string;
  customerPhone: string | null;
  venueId: string;
  venue: OrderVenue;
  items: OrderLine[];
  mode: OrderMode;
  scheduledFor: string | null;
  addressId: string | null;
  address: OrderAddress | null;
  isAddressApproximate: boolean;
  kitchenNote: string | null;
  courierNote: string | null;
  subtotal: number;
  deliveryFee: number;
  discount: number;
  promoCode: string | null;
  walletUsed: number;
  total: number;
  /** What the customer pays in cash at the handover */
  cashDue: number;
  cashbackAmount: number;
  paymentMethod: PaymentMethod;
  status: OrderStatus;
  statusChangedAt: string;
  splitType: ("equal" | "by_item" | "hosted") | null;
  splitDueAt: string | null;
  /** Of a split order, for its participants and agents */
  shares?: SplitShare[];
  groupOrderId: string | null;
  answerDueAt: string | null;
  preparationDueAt: string | null;
  etaAt: string | null;
  courierId: string | null;
  courierName: string | null;
  courierLat: number | null;
  courierLng: number | null;
  rating: number | null;
  canRate: boolean;
  /** The statuses that the caller may set now */
  nextStatuses: OrderStatus[];
  createdAt: string;
  canRelease: boolean;
};
export type JobOffer = {
  orderId: string;
  venueName: string;
  venueAddressLine: string;
  venueCoverUrl: string | null;
  pickupDistanceMeters: number;
  deliveryDistanceMeters: number;
  isAddressApproximate: boolean;
  itemCount: number;
  cashDue: number;
  isReady: boolean;
  preparationDueAt: string | null;
};
export type CourierJobs = {
  isOnDuty: boolean;
  canTakeJob: boolean;
  assignedOrders: AssignedOrder[];
  offers: JobOffer[];
  today: {
    deliveryCount: number;
    cashCollected: number;
  };
};
export type VenueSummary = {
  id: string;
  name: string;
  type: VenueType;
  cuisines: string[];
  coverThumbnailUrl: string | null;
  areaName: string;
  lat: number;
  lng: number;
  isOpen: boolean;
  deliveryFee: number;
  minOrder: number;
  acceptsBookings: boolean;
  tableDiscountPct: number;
  rating: number | null;
  ratingCount: number;
  isFavorite: boolean;
  distanceMeters: number;
  /** Until delivery, or until pickup when `isPickupOnly` */
  etaMinutes: number;
  isPickupOnly: boolean;
  isNewlyOpened: boolean;
};
export type VenueSort = "distance" | "rating" | "deliveryFee" | "newest";
export type OpeningInterval = {
  /** 0 is Sunday */
  day: number;
  open: string;
  /** At or before `open`: the next day */
  close: string;
};
export type Venue = {
  id: string;
  name: string;
  type: VenueType;
  description: string;
  cuisines: string[];
  coverUrl: string | null;
  coverThumbnailUrl: string | null;
  addressLine: string;
  areaName: string;
  lat: number;
  lng: number;
  timeZone: string;
  openingHours: OpeningInterval[];
  isOpen: boolean;
  /** When a closed venue opens next */
  opensAt: string | null;
  isPaused: boolean;
  pausedUntil: string | null;
  deliveryRadiusKm: number;
  deliveryFee: number;
  minOrder: number;
  acceptsBookings: boolean;
  tableDiscountPct: number;
  seatCapacity: number;
  isPublished: boolean;
  rating: number | null;
  ratingCount: number;
  isFavorite: boolean;
  /** Only for admins and the venue's staff */
  staffIds?: string[];
};
export type Dish = {
  id: string;
  venueId: string;
  name: string;
  description: string;
  price: number;
  photoThumbnailUrl: string | null;
  venueName: string;
  isVenueOpen: boolean;
  distanceMeters: number;
};
export type Cuisine = {
  name: string;
  venueCount: number;
};
export type Area = {
  name: string;
  lat: number;
  lng: number;
  venueCount: number;
};
export type Friendship = {
  userA: string;
  userB: string;
  status: "pending" | "accepted";
  requestedBy: string;
};
export type Relationship = "self" | "friend" | "incoming" | "outgoing" | "none";
export type Profile = {
  id: string;
  name: string;
  username: string;
  avatarUrl: string | null;
  relationship: Relationship;
  bio: string | null;
  level: Level;
  friendCount: number;
  postCount: number;
};
export type Person = {
  id: string;
  name: string;
  username: string;
  avatarUrl: string | null;
  relationship: Relationship;
};
export type FriendSuggestion = {
  id: string;
  name: string;
  username: string;
  avatarUrl: string | null;
  relationship: Relationship;
  reason: "referrer" | "invitee" | "mutual_friends" | "nearby";
};
export type GroupOrderMember = {
  user: UserSummary;
  lines: OrderLine[];
  subtotal: number;
  isReady: boolean;
  /** Set once the cart is ordered */
  shareStatus?: "requested" | "paid" | "declined" | "expired";
};
export type GroupOrder = {
  id: string;
  roomId: string;
  hostId: string;
  venue: OrderVenue;
  status: "open" | "locked" | "ordered" | "closed";
  /** The host comes first */
  members: GroupOrderMember[];
  subtotal: number;
  /** The latest order; a failed split unless `status` is `ordered` */
  order: {
    id: string;
    status: OrderStatus;
    mode: OrderMode;
    scheduledFor: string | null;
    etaAt: string | null;
    splitType: ("equal" | "by_item" | "hosted") | null;
    splitDueAt: string | null;
  } | null;
  closesAt: string;
};
export type MenuRowError = {
  /** As a spreadsheet numbers it, from 1 */
  row: number;
  column:
    | (
        | "category"
        | "name"
        | "price"
        | "description"
        | "available"
        | "allergens"
        | "options"
      )
    | null;
  code:
    | "missing_value"
    | "invalid_value"
    | "invalid_price"
    | "ambiguous_price"
    | "invalid_availability"
    | "invalid_options"
    | "duplicate_item"
    | "misaligned_row"
    | "unclosed_quote";
  /** The start of the refused cell */
  value: string;
};
export type MenuImport = {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  errorCount: number;
  /** The first 100 */
  errors: MenuRowError[];
  ignoredColumns: string[];
  /** The first 100 */
  changes: {
    category: string;
    name: string;
    price: number;
    isNew: boolean;
  }[];
};
export type MenuOption = {
  id: string;
  name: string;
  price: number;
  /** The name of its option group; null for an extra without limits */
  group: string | null;
};
export type OptionGroup = {
  name: string;
  minSelections: number;
  maxSelections: number;
};
export type MenuItem = {
  id: string;
  venueId: string;
  category: string;
  name: string;
  description: string;
  price: number;
  allergens: string[];
  options: MenuOption[];
  optionGroups: OptionGroup[];
  available: boolean;
  photoUrl: string | null;
  photoThumbnailUrl: string | null;
};
export type SharedCard = {
  type: "venue" | "dish" | "story";
  id: string;
};
export type AccountSummary = {
  id: string;
  name: string;
  username: string;
  avatarUrl: string | null;
  roles: Role[];
  isSuspended: boolean;
};
export type AccountDetail = {
  id: string;
  name: string;
  username: string;
  avatarUrl: string | null;
  roles: Role[];
  isSuspended: boolean;
  phone: string | null;
  level: Level;
  completedOrders: number;
  walletBalance: number;
};
export type OrderMatch = {
  id: string;
  shortCode: string;
  customerName: string;
  status: OrderStatus;
  total: number;
  createdAt: string;
  venueName: string;
};
export type AuditRecord = {
  id: string;
  action:
    | "order_refunded"
    | "order_cancelled"
    | "refund_settled"
    | "wallet_adjusted"
    | "user_suspended"
    | "user_reinstated"
    | "content_removed"
    | "report_dismissed";
  agentId: string;
  agentName: string;
  userId: string;
  userName: string;
  orderId: string | null;
  amount: number | null;
  reason: string | null;
  createdAt: string;
};
export type QueueCounts = {
  reportCount: number;
  studentClaimCount: number;
  failingRefundCount: number;
};
export type ReportTargetType = "user" | "post" | "message";
export type OpenReport = {
  id: string;
  targetType: ReportTargetType;
  reportedUser: UserSummary;
  reporterName: string;
  reason: string;
  excerpt: string | null;
  media: Media | null;
  createdAt: string;
};
export type ReportDecision = "dismissed" | "content_removed" | "user_suspended";
export type NearbyUser = {
  id: string;
  name: string;
  username: string;
  avatarUrl: string | null;
  relationship: Relationship;
  lat: number;
  lng: number;
  /** From the centre of the query's cell to the centre of the user's */
  distanceMeters: number;
};
export type UserNotification = {
  kind: NotificationKind;
  title: string;
  body: string;
  /** The screen of the app that the notification opens */
  path: string;
  id: string;
  isRead: boolean;
  createdAt: string;
};
export type UnreadCount = {
  unreadCount: number;
};
export type PostKind = "story" | "gallery";
export type Post = {
  id: string;
  userId: string;
  author: UserSummary;
  kind: PostKind;
  mediaUrl: string;
  mediaType: MediaType;
  media: Media;
  caption: string;
  venue: {
    id: string;
    name: string;
  } | null;
  dishNames: string[];
  /** Whether the caller has viewed this story */
  isSeen: boolean;
  /** Only on the caller's own stories */
  viewCount: number | null;
  createdAt: string;
  expiresAt: string | null;
};
export type DishOffer = {
  venueStatus: "open" | "closed" | "unlisted";
  /** One of each tagged dish that can be ordered, at today's price */
  lines: OrderLine[];
  unavailableDishes: {
    name: string;
    reason: "sold_out" | "removed" | "options_changed";
  }[];
};
export type StoryAuthor = {
  id: string;
  name: string;
  username: string;
  avatarUrl: string | null;
  hasUnseenStory: boolean;
};
export type StoryView = {
  id: string;
  viewer: UserSummary;
  viewedAt: string;
};
export type Promotion = {
  id: string;
  code: string;
  title: string;
  discountPct: number | null;
  discountAmount: number | null;
  maxDiscount: number | null;
  minSubtotal: number;
  minLevel: Level;
  studentOnly: boolean;
  venueId: string | null;
  venueName: string | null;
  startsAt: string | null;
  endsAt: string | null;
};
export type ManagedPromotion = {
  id: string;
  code: string;
  title: string;
  discountPct: number | null;
  discountAmount: number | null;
  maxDiscount: number | null;
  minSubtotal: number;
  minLevel: Level;
  studentOnly: boolean;
  venueId: string | null;
  venueName: string | null;
  startsAt: string | null;
  endsAt: string | null;
  maxRedemptions: number | null;
  maxRedemptionsPerUser: number | null;
  redemptionCount: number;
  isActive: boolean;
};
export type Referral = {
  code: string;
  referrerId: string;
  inviteeId: string;
  status: "joined" | "rewarded";
};
export type OrderPayment = {
  id: string;
  userId: string;
  method: PaymentMethod;
  walletAmount: number;
  chargeAmount: number;
  createdAt: string;
  payerName: string;
  isChargeCollected: boolean;
  refundableAmount: number;
};
export type FailingRefund = {
  id: string;
  paymentId: string;
  userId: string;
  amount: number;
  destination: "wallet" | "card" | "paypal";
  status: "pending" | "completed";
  reason: string | null;
  createdAt: string;
  /** Null when the capture never funded an order */
  orderId: string | null;
  payerName: string;
  failureCount: number;
  lastFailure: string | null;
  /** False while an attempt may still have paid the refund out */
  canSettle: boolean;
};
export type RoomMember = {
  id: string;
  name: string;
  username: string;
  avatarUrl: string | null;
  lastReadSequence: number;
};
export type Room = {
  id: string;
  kind: "direct" | "group" | "support";
  name: string | null;
  /** Those whom the caller may see, the caller included */
  members: RoomMember[];
  lastMessage: Message | null;
  /** Counted up to 100 */
  unreadCount: number;
};
export type StaffVenue = {
  id: string;
  name: string;
  areaName: string;
  newOrderIds: string[];
  /** Orders completed since midnight in the venue's time zone */
  today: {
    orderCount: number;
    sales: number;
  };
};
export type CardScan = {
  name: string | null;
  school: string | null;
  expiry: string | null;
};
export type StudentClaim = {
  id: string;
  userId: string;
  /** Null once the claim is decided */
  imageUrl: string | null;
  name: string;
  school: string;
  expiry: string;
  status: "pending" | "verified" | "rejected";
  reason: string | null;
  createdAt: string;
};
export type PendingClaim = {
  id: string;
  userId: string;
  /** Null once the claim is decided */
  imageUrl: string | null;
  name: string;
  school: string;
  expiry: string;
  status: "pending" | "verified" | "rejected";
  reason: string | null;
  createdAt: string;
  user: UserSummary;
};
export type StudentVerification = {
  /** Null unless student promotions apply now */
  eligibleUntil: string | null;
  latestClaim: StudentClaim | null;
};
export type SupportTicket = {
  id: string;
  userId: string;
  orderId: string | null;
  roomId: string;
  status: "open" | "closed";
  createdAt: string;
};
export type TicketDetail = {
  id: string;
  userId: string;
  orderId: string | null;
  roomId: string;
  status: "open" | "closed";
  createdAt: string;
  customer: UserSummary;
  agentId: string | null;
  agentName: string | null;
  order: {
    shortCode: string;
    venueName: string;
  } | null;
  lastMessage: Message | null;
};
export type TicketQueue = "open" | "mine" | "closed";
export type TicketCounts = {
  openCount: number;
  unassignedCount: number;
  ownCount: number;
  closedTodayCount: number;
};
export type Config = {
  currencyCode: string;
  minorUnitDigits: number;
  timeZone: string;
  paymentMethods: PaymentMethod[];
  referralReward: number;
  termsUrl?: string;
  privacyUrl?: string;
  contactUrl?: string;
  /** The server's time, for countdowns on a device whose clock is wrong */
  now: string;
};
export type Wallet = {
  level: Level;
  minCompletedOrders: number;
  cashbackPct: number;
  balance: number;
  completedOrders: number;
  referralCode: string;
  canEnterReferralCode: boolean;
  nextLevel: {
    level: Level;
    minCompletedOrders: number;
    cashbackPct: number;
  } | null;
};
export type Reward = {
  level: Level;
  cashbackPct: number;
  completedOrders: number;
  cashbackAmount: number;
};
export type WalletTransaction = {
  id: string;
  userId: string;
  amount: number;
  kind: "cashback" | "referral" | "payment" | "refund" | "adjustment";
  refId: string;
  reason: string | null;
  createdAt: string;
};
export type MediaPurpose =
  "story" | "gallery" | "avatar" | "chat" | "student_card" | "menu" | "venue";
export const {
  useOpenSocketQuery,
  useDeleteAccountMutation,
  useGetAccountQuery,
  useUpdateAccountMutation,
  useListAddressesQuery,
  useCreateAddressMutation,
  useReplaceAddressMutation,
  useDeleteAddressMutation,
  useGetAdminOverviewQuery,
  useListAdminVenuesQuery,
  useListRoleHoldersQuery,
  useListVenueStaffQuery,
  useAddVenueStaffMutation,
  useRemoveVenueStaffMutation,
  useExportVenueSalesQuery,
  useExportCourierCashQuery,
  useCreateSessionMutation,
  useDeleteSessionMutation,
  useListBookingSlotsQuery,
  useCreateBookingMutation,
  useListBookingsQuery,
  useListVenueBookingsQuery,
  useGetBookingQuery,
  useCancelBookingMutation,
  useChangeBookingStatusMutation,
  useInviteGuestsMutation,
  useReplyToInvitationMutation,
  useStartCallMutation,
  useFindIncomingCallQuery,
  useAcceptCallMutation,
  useEndCallMutation,
  useKeepCallAliveMutation,
  useListOrderSlotsQuery,
  useQuoteOrderQuery,
  useCreateOrderMutation,
  useListOrdersQuery,
  usePayShareMutation,
  useConfirmPaymentQuery,
  useCancelPaymentMutation,
  useGetCheckoutAttemptQuery,
  useReturnFromApprovalQuery,
  useSetCourierStatusMutation,
  useReportCourierPositionMutation,
  useGetCourierJobsQuery,
  useAssignOrderMutation,
  useReleaseOrderMutation,
  useListVenuesQuery,
  useCreateVenueMutation,
  useSearchDishesQuery,
  useListCuisinesQuery,
  useListAreasQuery,
  useListFriendsQuery,
  useRemoveFriendMutation,
  useListFriendRequestsQuery,
  useSendFriendRequestMutation,
  useAcceptFriendRequestMutation,
  useDeleteFriendRequestMutation,
  useListBlockedUsersQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
  useGetProfileQuery,
  useSearchPeopleQuery,
  useListFriendSuggestionsQuery,
  useCreateGroupOrderMutation,
  useListActiveGroupOrdersQuery,
  useGetGroupOrderQuery,
  useChangeGroupOrderLineMutation,
  useSetGroupOrderReadinessMutation,
  useRemoveGroupOrderMemberMutation,
  useSetGroupOrderStatusMutation,
  useImportMenuMutation,
  useExportMenuQuery,
  useGetMenuTemplateQuery,
  useGetMenuQuery,
  useCreateMenuItemMutation,
  useGetMenuItemQuery,
  useUpdateMenuItemMutation,
  useArchiveMenuItemMutation,
  useMoveMenuEntryMutation,
  useRenameCategoryMutation,
  useListMessagesQuery,
  useSendMessageMutation,
  useMarkRoomReadMutation,
  useSearchAccountsQuery,
  useGetAccountDetailQuery,
  useSuspendAccountMutation,
  useReinstateAccountMutation,
  useSearchOrdersQuery,
  useListAuditRecordsQuery,
  useCountAgentQueuesQuery,
  useListOpenReportsQuery,
  useCreateReportMutation,
  useDecideReportMutation,
  useUpdateLocationMutation,
  useListNearbyUsersQuery,
  useRegisterDeviceMutation,
  useListNotificationsQuery,
  useCountUnreadNotificationsQuery,
  useMarkNotificationsReadMutation,
  useListVenueOrdersQuery,
  useGetOrderQuery,
  useChangeOrderStatusMutation,
  useCancelOrderMutation,
  useRateOrderMutation,
  useCreatePostMutation,
  useGetPostQuery,
  useDeletePostMutation,
  useGetDishOfferQuery,
  useListGalleryPostsQuery,
  useListFriendPicksQuery,
  useListStoriesQuery,
  useListStoryAuthorsQuery,
  useRecordStoryViewMutation,
  useListStoryViewsQuery,
  useListPromotionsQuery,
  useCreatePromotionMutation,
  useListNextLevelPromotionsQuery,
  useListAllPromotionsQuery,
  useGetPromotionQuery,
  useUpdatePromotionMutation,
  useCreateReferralMutation,
  useListOrderPaymentsQuery,
  useCreateRefundMutation,
  useListFailingRefundsQuery,
  useSettleRefundMutation,
  useListRoomsQuery,
  useOpenRoomMutation,
  useCountUnreadMessagesQuery,
  useGetRoomQuery,
  useRenameGroupMutation,
  useAddGroupMembersMutation,
  useLeaveGroupMutation,
  useDeclineShareMutation,
  useListStaffVenuesQuery,
  useScanStudentCardMutation,
  useSubmitStudentClaimMutation,
  useListPendingClaimsQuery,
  useGetStudentVerificationQuery,
  useDecideStudentClaimMutation,
  useRequestSupportMutation,
  useListTicketsQuery,
  useCountTicketsQuery,
  useGetTicketQuery,
  useAssignTicketMutation,
  useCloseTicketMutation,
  useReopenTicketMutation,
  useGetHealthQuery,
  useGetConfigQuery,
  useSetUserRolesMutation,
  useGetVenueQuery,
  useUpdateVenueMutation,
  useAddFavoriteMutation,
  useRemoveFavoriteMutation,
  useGetWalletQuery,
  useGetLatestRewardQuery,
  useListWalletTransactionsQuery,
  useAdjustWalletMutation,
  useUploadMediaMutation,
  useUploadPosterMutation,
  useGetMediaFileQuery,
} = injectedRtkApi;
