package account_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/account"
	"bluebonnetbenefits.org/server/internal/httpapi"
	"bluebonnetbenefits.org/server/internal/testenv"
)

func TestAddPhone_VerifiesMobileNumberByCode(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	phone := addMobilePhone(client, newMobileNumber).Phones[1]

	assert.Equal(t, httpapi.PhoneNumber{ID: phone.ID, Number: newMobileNumber, Type: "mobile", Verified: true}, phone)
}

func TestAddPhone_RequiresCodeForMobileNumber(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	assertFieldError(t, client.Post("/me/phones", testenv.JSON{"number": newMobileNumber, "type": "mobile", "password": testenv.Password}), "code", "required")
}

func TestAddPhone_RejectsCodeOfAnotherUser(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	body := prepareMobilePhone(env.CreateLimitedUser(), newMobileNumber)

	assertFieldError(t, client.Post("/me/phones", body), "code", "expired_code")
}

func TestAddPhone_StoresHomeNumberUnverifiedAndWithoutSMS(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	response := client.Post("/me/phones", testenv.JSON{"number": "(512) 555-0100", "type": "home", "smsOptIn": true, "password": testenv.Password})

	phone := testenv.Decode[httpapi.User](response, http.StatusCreated).Phones[1]
	assert.Equal(t, httpapi.PhoneNumber{ID: phone.ID, Number: homeNumber, Type: "home"}, phone)
}

func TestAddPhone_RejectsDuplicate(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	assertFieldError(t, addHomePhone(client, getMobileNumber(client)), "number", "duplicate_phone")
}

func TestAddPhone_StopsAtFiveUnderConcurrency(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	for index := range 3 {
		addHomePhone(client, fmt.Sprintf("512555011%d", index)).RequireStatus(http.StatusCreated)
	}

	counts := testenv.CountStatuses(3, func(index int) testenv.Response { return addHomePhone(client, fmt.Sprintf("512555012%d", index)) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 2}, counts)
}

func TestAddPhone_NotifiesExistingContacts(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	addMobilePhone(client, newMobileNumber)

	assert.Contains(t, getLatestBody(env, getMobileNumber(client)), "A phone number was added")
}

func TestAddPhone_MakesOnlyNumberPrimary(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	setVerifiedEmail(client, client.User.Email)
	deletePhone(client, client.User.Phones[0]).RequireStatus(http.StatusOK)

	addHomePhone(client, homeNumber).RequireStatus(http.StatusCreated)

	assert.True(t, getUser(client).Phones[0].IsPrimary)
}

func TestUpdatePhone_MovesPrimary(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	phone := addMobilePhone(client, newMobileNumber).Phones[1]

	updatePhone(client, phone, testenv.JSON{"number": phone.Number, "type": "mobile", "isPrimary": true, "password": testenv.Password}).RequireStatus(http.StatusOK)

	phones := getUser(client).Phones
	assert.Equal(t, phone.ID, phones[0].ID)
	assert.Equal(t, []bool{true, false}, []bool{phones[0].IsPrimary, phones[1].IsPrimary})
}

func TestUpdatePhone_ChangesConsentWithoutCode(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	updatePhone(client, client.User.Phones[0], testenv.JSON{"number": getMobileNumber(client), "type": "mobile", "smsOptIn": false, "password": testenv.Password}).RequireStatus(http.StatusOK)

	assert.False(t, getUser(client).Phones[0].SmsOptIn)
}

func TestUpdatePhone_KeepsOmittedFields(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	updatePhone(client, client.User.Phones[0], testenv.JSON{"number": getMobileNumber(client), "type": "mobile", "password": testenv.Password}).RequireStatus(http.StatusOK)

	assert.Equal(t, client.User.Phones, getUser(client).Phones)
}

func TestUpdatePhone_ReplacesNumberWithoutCarryingConsentOver(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	phone := client.User.Phones[0]

	updatePhone(client, phone, prepareMobilePhone(client, newMobileNumber)).RequireStatus(http.StatusOK)

	expected := httpapi.PhoneNumber{ID: phone.ID, Number: newMobileNumber, Type: "mobile", IsPrimary: true, Verified: true}
	assert.Equal(t, []httpapi.PhoneNumber{expected}, getUser(client).Phones)
}

func TestUpdatePhone_NotifiesReplacedNumber(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	updatePhone(client, client.User.Phones[0], prepareMobilePhone(client, newMobileNumber)).RequireStatus(http.StatusOK)

	assert.Contains(t, getLatestBody(env, getMobileNumber(client)), "A phone number on your account was changed.")
}

func TestUpdatePhone_RequiresCodeToTurnHomeIntoMobile(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	phone := testenv.Decode[httpapi.User](addHomePhone(client, newMobileNumber), http.StatusCreated).Phones[1]

	assertFieldError(t, updatePhone(client, phone, testenv.JSON{"number": newMobileNumber, "type": "mobile", "password": testenv.Password}), "code", "required")
}

func TestUpdatePhone_KeepsLastVerifiedContact(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()

	response := updatePhone(client, client.User.Phones[0], testenv.JSON{"number": homeNumber, "type": "home", "password": testenv.Password})

	assert.Equal(t, "last_verified_contact", response.RequireError(http.StatusConflict).Code)
	assert.Equal(t, client.User.Phones, getUser(client).Phones)
}

func TestDeletePhone_KeepsLastVerifiedContactUnderConcurrency(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	phones := addMobilePhone(client, newMobileNumber).Phones

	counts := testenv.CountStatuses(2, func(index int) testenv.Response { return deletePhone(client, phones[index]) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, counts)
}

func TestDeletePhone_PromotesVerifiedNumberToPrimary(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	addHomePhone(client, homeNumber).RequireStatus(http.StatusCreated)
	addMobilePhone(client, newMobileNumber)

	phone := testenv.Decode[httpapi.User](deletePhone(client, client.User.Phones[0]), http.StatusOK).Phones[0]

	assert.Equal(t, newMobileNumber, phone.Number)
	assert.True(t, phone.IsPrimary)
}

func TestContactChange_RunsHooksAfterStoringEachChange(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	client := env.CreateLimitedUser()
	var phoneCounts []int
	env.App.Accounts.AfterContactChange = []account.Hook{func(tx *gorm.DB, userID uuid.UUID) error {
		user, err := account.FindUser(tx, userID)
		phoneCounts = append(phoneCounts, len(user.Phones))
		return err
	}}

	phone := addMobilePhone(client, newMobileNumber).Phones[1]
	updatePhone(client, phone, testenv.JSON{"number": homeNumber, "type": "home", "password": testenv.Password}).RequireStatus(http.StatusOK)
	deletePhone(client, phone).RequireStatus(http.StatusOK)
	setVerifiedEmail(client, newEmail)

	assert.Equal(t, []int{2, 2, 1, 1}, phoneCounts)
}
