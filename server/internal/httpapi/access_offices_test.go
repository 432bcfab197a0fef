package httpapi_test

var officeAccessRows = map[string]accessRow{
	"searchOffices": {expectForEveryone(200), newGetSender("/offices?zip=78702")},
}
