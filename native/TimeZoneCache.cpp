// Hermes reads the phone's time zone once, and only C++ can make it read again.
// Both android/ and ios/ compile this file. src/device/timeZone.ts calls it.

#include <ReactCommon/CxxTurboModuleUtils.h>
#include <ReactCommon/TurboModule.h>
#include <jsi/hermes-interfaces.h>

namespace {

namespace jsi = facebook::jsi;
using facebook::hermes::IHermes;
using facebook::react::CallInvoker;
using facebook::react::TurboModule;

constexpr auto kName = "TimeZoneCache";

jsi::Value reset(jsi::Runtime &runtime, TurboModule &, const jsi::Value *, size_t) {
  if (auto *hermes = jsi::castInterface<IHermes>(&runtime)) {
    hermes->resetTimezoneCache();
  }
  return jsi::Value::undefined();
}

class TimeZoneCache : public TurboModule {
 public:
  explicit TimeZoneCache(std::shared_ptr<CallInvoker> invoker)
      : TurboModule(kName, std::move(invoker)) {
    methodMap_["reset"] = MethodMetadata{0, reset};
  }
};

// Runs when the app's code is loaded, which is before any JavaScript.
__attribute__((constructor)) void registerModule() {
  facebook::react::registerCxxModuleToGlobalModuleMap(
      kName, [](std::shared_ptr<CallInvoker> invoker) {
        return std::make_shared<TimeZoneCache>(std::move(invoker));
      });
}

} // namespace
